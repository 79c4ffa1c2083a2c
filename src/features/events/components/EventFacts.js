import { Icon, Text } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';

import { formatSeriesMark } from '../formatting';

const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';

/** One muted line of the truthy `details`, then the mark of `series` if there is one. */
export function EventFacts({ details, series }) {
  const text = joinDetails(...details);
  if (text === '' && !series) return null;
  return (
    <Text variant="caption" color="textMuted">
      {text}
      {series && (
        <>
          {text !== '' && SEPARATOR}
          <Icon isInline name="repeat" size={12} color="textMuted" />
          {NO_BREAK_SPACE + formatSeriesMark(series)}
        </>
      )}
    </Text>
  );
}
