-- Adds the word-start terms of stored questions. It finds only words that follow a space and need no
-- normalization; the others still match, at the second rank.
UPDATE "question_terms" SET "terms" = "terms" || array_to_tsvector(array(
	SELECT '^' || term FROM unnest(tsvector_to_array("terms")) AS term
	WHERE position(' ' || term IN ' ' || lower("posts"."text")) > 0
))
FROM "posts" WHERE "posts"."sequence" = "question_terms"."post_sequence";
