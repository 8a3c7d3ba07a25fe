import type { DrugCode } from '@pawmanac/core/drugs/code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '@/lib/format';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';
import { DrugFact } from './DrugFact';

export function UnverifiedCodeCard({ text, code }: { text: string; code: DrugCode }): ReactNode {
  const { t } = useTranslation();
  const { traceLabel, expiresAt, lot } = code;
  return (
    <Card>
      <Section
        title={t('drugs.unverified.title')}
        actions={<Tag tone="warning" label={t('drugs.unverified.tag')} />}
      />
      {traceLabel ? (
        <>
          <DrugFact label={t('drugs.fields.name')} value={traceLabel.name} />
          <DrugFact label={t('drugs.fields.maker')} value={traceLabel.maker} />
          <DrugFact label={t('drugs.fields.approvalNo')} value={traceLabel.approvalNo} />
          <DrugFact label={t('drugs.fields.phone')} value={traceLabel.phone} />
          <DrugFact label={t('drugs.fields.traceCode')} value={traceLabel.traceCode} />
          <Typography variant="caption" color="muted">
            {t('drugs.unverified.note')}
          </Typography>
        </>
      ) : (
        <>
          <DrugFact label={t('drugs.fields.code')} value={lot || expiresAt ? code.productKey : text} />
          <DrugFact label={t('drugs.fields.expiry')} value={expiresAt && formatCalendarDate(expiresAt)} />
          <DrugFact label={t('drugs.fields.lot')} value={lot} />
        </>
      )}
    </Card>
  );
}
