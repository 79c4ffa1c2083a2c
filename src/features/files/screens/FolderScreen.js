import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BarTextLimit, ListRow, QueryList, Screen, ScreenHeader } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { buildQuestionAction } from '@/lib/navigation/questionAction';

import { useFolderQuery } from '../api';
import { Breadcrumb } from '../components/Breadcrumb';
import { FileRow } from '../components/FileRow';

function renderEntry(entry, section) {
  if (section.key === 'files') return <FileRow file={entry} />;
  return (
    <ListRow
      icon="folder"
      iconTone="soft"
      title={entry.name}
      onPress={() => router.navigate(`/files/folders/${entry.id}`)}
    />
  );
}

/** Shows the folder `id`, or the top level on a route without one. */
export function FolderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useFolderQuery(id);
  const page = getAvailableData(query);
  const sections = useMemo(
    () => [
      { key: 'folders', title: t('files.folders'), items: page?.folders ?? [] },
      { key: 'files', title: t('modules.files'), items: page?.results ?? [] },
    ],
    [page, t],
  );
  const title = id ? (page?.path.at(-1).name ?? t('files.folder')) : t('modules.files');

  return (
    <Screen query={query} header={<ScreenHeader eyebrow={t('files.eyebrow')} title={title} />}>
      <QueryList
        query={query}
        header={
          id && page ? (
            <BarTextLimit>
              <Breadcrumb path={page.path} />
            </BarTextLimit>
          ) : null
        }
        sections={sections}
        renderItem={renderEntry}
        errorTitle={t('files.loadFailed')}
        empty={{
          icon: 'folder',
          title: t('files.empty.title'),
          message: t('files.empty.message'),
          action: buildQuestionAction(),
        }}
      />
    </Screen>
  );
}
