import { router, useNavigation } from 'expo-router';
import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';

function isFolderRoute({ name, params }, folderId) {
  return folderId ? params?.id === folderId : name === 'files/index';
}

/** `path` lists the folders from the top level down to the open one. */
export function Breadcrumb({ path }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  const ancestors = [{ id: null, name: t('modules.files') }, ...path.slice(0, -1)];

  // `router.dismissTo` matches a route by name alone, and all folders share one.
  function openAncestor(folderId) {
    const { routes } = navigation.getState();
    const distance = [...routes].reverse().findIndex((route) => isFolderRoute(route, folderId));
    if (distance > 0) router.dismiss(distance);
    else router.replace(folderId ? `/files/folders/${folderId}` : '/files');
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      aria-label={t('files.breadcrumb')}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -16 }}
      contentContainerStyle={{
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 16,
        paddingBottom: 6,
      }}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      {ancestors.map(({ id, name }) => (
        <Fragment key={id}>
          <Touchable
            role="link"
            onPress={() => openAncestor(id)}
            className="justify-center rounded-full bg-surface px-4"
          >
            <Text variant="caption" weight="bold" numberOfLines={1} className="max-w-40">
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={16} color="textMuted" />
        </Fragment>
      ))}
      <Text variant="caption" color="textMuted" numberOfLines={1} className="max-w-40">
        {path.at(-1).name}
      </Text>
    </ScrollView>
  );
}
