-- Folds the letters that have no Unicode decomposition, as `normalizeText` does.
UPDATE "question_terms" SET "terms" = array_to_tsvector(array(
	SELECT translate(replace(replace(replace(term, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'øłđıς', 'oldiσ')
	FROM unnest(tsvector_to_array("terms")) AS term
))
WHERE "terms"::text ~ '[ßæœøłđıς]';
