import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FooterNote } from '@/components/FooterNote';
import {
  Button,
  DetailSkeleton,
  Headline,
  ListRow,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { capitalizeText } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';

import { useAssetQuery } from '../api';
import { DueCard } from '../components/DueCard';
import { useHolderLabel } from '../useHolderLabel';

function AssetDetails({ asset: { tag, name, condition, dueBack, assignedAt, dependantId } }) {
  const { t } = useTranslation();
  const holderLabel = useHolderLabel(dependantId);
  return (
    <>
      <Headline eyebrow={holderLabel || t('assets.eyebrow')} title={name} />
      {dueBack !== null && <DueCard dueBack={dueBack} />}
      <RowGroup>
        <ListRow icon="tag" title={tag} subtitle={t('assets.tag')} />
        <ListRow
          icon="tool"
          title={condition || t('assets.noCondition')}
          subtitle={t('assets.condition')}
        />
        {dueBack === null && (
          <ListRow icon="calendar" title={t('assets.noDueDate')} subtitle={t('assets.dueBack')} />
        )}
        {assignedAt !== null && (
          <ListRow
            icon="user-check"
            title={capitalizeText(formatShortDay(assignedAt))}
            subtitle={t('assets.assignedAt')}
          />
        )}
      </RowGroup>
    </>
  );
}

function ReportAction({ asset: { tag, name } }) {
  const { t } = useTranslation();
  const message = t('assets.report.message', { tag, name });
  return (
    <>
      <FooterNote>{t('assets.report.hint')}</FooterNote>
      <Button
        label={t('assets.report.action')}
        onPress={() => router.navigate({ pathname: '/feedback', params: { message } })}
      />
    </>
  );
}

export function AssetDetailScreen() {
  const { t } = useTranslation();
  const query = useAssetQuery(useLocalSearchParams().id);
  const asset = getAvailableData(query);
  return (
    <Screen
      query={query}
      header={<ScreenHeader />}
      footer={asset && <ReportAction asset={asset} />}
    >
      <QueryScroll
        query={query}
        skeleton={<DetailSkeleton hasLeadCard />}
        errorTitle={t('assets.detailLoadFailed')}
      >
        {() => <AssetDetails asset={asset} />}
      </QueryScroll>
    </Screen>
  );
}
