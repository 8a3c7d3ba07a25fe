import { POST_FILTERS, type Post, type PostFilter } from '@pawmanac/core/community/post';
import { LIMITS } from '@pawmanac/core/limits';
import { cleanText } from '@pawmanac/core/text/clean';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useNewAnswerCount } from '@/hooks/community/useNewAnswerCount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useOpenComposer } from '@/hooks/community/useOpenComposer';
import { Banner } from '../ui/Banner';
import { ChipFilter } from '../ui/Chip';
import { EmptyNotice } from '../ui/EmptyNotice';
import { SearchInput } from '../ui/Input';
import { Column } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { PostList } from './PostList';
import { QuestionRow } from './QuestionRow';

const SEARCH_DELAY_MS = 250;

export function QuestionsSection(): ReactNode {
  const newAnswerCount = useNewAnswerCount();
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const list = useRef<FlashListRef<Post>>(null);
  const [filter, setFilter] = useState<PostFilter>('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const emptyReason = query ? 'search' : filter;

  function showNewestQuestion(): void {
    setSearchText('');
    list.current?.scrollToTop({ animated: false });
  }

  function askQuestion(): void {
    openComposer({ kind: 'question', onPublished: showNewestQuestion });
  }

  return (
    <>
      <Column gap={SPACING.xs} style={styles.filters}>
        <SearchInput
          label={t('community.questions.search')}
          value={searchText}
          onChange={(text) => setSearchText(cleanText(text.slice(0, LIMITS.nameLength)))}
        />
        <ChipFilter
          label={t('community.questions.filter')}
          options={POST_FILTERS.map((value) => ({ value, label: t(`community.questions.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {newAnswerCount > 0 && filter !== 'mine' && !query && (
          <Banner
            tone="measure"
            message={t('community.questions.newAnswerNotice', { count: newAnswerCount })}
            action={{ label: t('community.questions.show'), onPress: () => setFilter('mine') }}
          />
        )}
      </Column>
      <PostList
        key={`${filter}:${query}`}
        ref={list}
        selection={{ kind: 'question', filter, q: query }}
        renderItem={(question) => <QuestionRow question={question} />}
        emptyNotice={
          <EmptyNotice
            icon="comment-question-outline"
            title={t(`community.questions.empty.${emptyReason}`)}
            message={t('community.questions.emptyMessage')}
            action={{ label: t('community.questions.emptyAction'), onPress: askQuestion }}
          />
        }
      />
      <RoundButton
        variant="floating"
        icon="add"
        label={t('community.composer.question.title')}
        onPress={askQuestion}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm } });
