import { useWindowDimensions } from 'react-native';

import { getAvailableData } from '@/lib/api/getAvailableData';
import { useOpenLink } from '@/lib/navigation/useOpenLink';
import { useServices } from '@/services/ServicesContext';
import { usePalette } from '@/theme/ThemeProvider';

import {
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  SkeletonHeadline,
} from '../ui';
import { buildRichTextDocument } from './richTextDocument';
import { buildRichTextStyles, RICH_TEXT_FONTS } from './richTextStyles';
import { useOfflineImages } from './useOfflineImages';
import { useContentPadding } from '../ui/Screen';

function RichTextSkeleton() {
  return (
    <Skeleton>
      <SkeletonHeadline />
      <SkeletonBlock className="mx-1 mt-2 h-3.5" />
      <SkeletonBlock className="mx-1 h-3.5" />
      <SkeletonBlock className="mb-4 ml-1 h-3.5 w-3/5" />
      <SkeletonBlock className="mx-1 h-3.5" />
      <SkeletonBlock className="mx-1 h-3.5" />
      <SkeletonBlock className="ml-1 h-3.5 w-2/5" />
    </Skeleton>
  );
}

function RichTextView({ itemId, content }) {
  const offlineContent = useOfflineImages(itemId, content);
  const { apiUrl, HtmlView } = useServices();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { paddingBottom } = useContentPadding();
  const openLink = useOpenLink();
  const styles = buildRichTextStyles({ palette, fontScale, paddingBottom });
  if (!offlineContent) return null;
  return (
    <HtmlView
      html={buildRichTextDocument(offlineContent, { styles, apiUrl })}
      fonts={RICH_TEXT_FONTS}
      label={content.title}
      backgroundColor={palette.background}
      onPressLink={openLink}
    />
  );
}

/**
 * A post or an article in all its states. A web view without scripts cannot report its height,
 * so it fills the screen and draws the heading too.
 *
 * @param {(data: object) => object} props.getContent Returns buildRichTextDocument's content.
 */
export function RichTextScreen({ query, errorTitle, getContent, footer }) {
  const data = getAvailableData(query);
  return (
    <Screen query={query} header={<ScreenHeader />} footer={footer}>
      {data ? (
        <RichTextView itemId={data.id} content={getContent(data)} />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} errorTitle={errorTitle} skeleton={<RichTextSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  );
}
