import { splitLinks } from '@/lib/navigation/links';
import { useOpenLink } from '@/lib/navigation/useOpenLink';

import { Text } from './ui';

/** Plain `text` whose web and e-mail addresses can be tapped. Other props go to Text. */
export function LinkedText({ text, ...textProps }) {
  const openLink = useOpenLink();
  return (
    <Text selectable {...textProps}>
      {splitLinks(text).map((segment, index) =>
        segment.url === null ? (
          segment.text
        ) : (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            weight="bold"
            color="primaryText"
            className="underline"
            onPress={() => openLink(segment.url)}
          >
            {segment.text}
          </Text>
        ),
      )}
    </Text>
  );
}
