import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardListSkeleton, QueryList, Screen, ScreenHeader, SectionHeading } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { buildQuestionAction } from '@/lib/navigation/questionAction';
import { useNow } from '@/lib/time/useNow';

import { useAssetsQuery } from '../api';
import { AssetCard } from '../components/AssetCard';
import { getDueState } from '../dueState';

export function AssetsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useAssetsQuery();
  const sections = useMemo(
    () => groupItems(query.data?.results ?? [], ({ dueBack }) => getDueState(dueBack, now).status),
    [query.data, now],
  );

  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('assets.eyebrow')} title={t('modules.assets')} />}
    >
      <QueryList
        query={query}
        sections={sections}
        layout="cards"
        renderHeading={({ key }) => <SectionHeading title={t(`assets.groups.${key}`)} />}
        renderItem={(asset) => <AssetCard asset={asset} now={now} />}
        skeleton={<CardListSkeleton />}
        errorTitle={t('assets.loadFailed')}
        empty={{
          icon: 'package',
          title: t('assets.empty.title'),
          message: t('assets.empty.message'),
          action: buildQuestionAction(),
        }}
      />
    </Screen>
  );
}
