import { View } from 'react-native';

import { getInitials } from '@/lib/locale/text';
import { usePalette } from '@/theme/ThemeProvider';

import { Text } from './Text';

const RING_WIDTH = 2;
const OVERLAP_RATIO = 0.3;

function getInitialsVariant(size) {
  if (size > 64) return 'title';
  return size > 48 ? 'heading' : 'caption';
}

function sumCodePoints(text) {
  return [...text].reduce((sum, character) => sum + character.codePointAt(0), 0);
}

/**
 * `id` chooses the hue: pass the membership id, so that a member has the same one everywhere.
 * `isHighlighted` uses the organisation's colour instead.
 */
export function Avatar({
  name,
  id = name,
  initials = getInitials(name),
  isHighlighted = false,
  size = 44,
}) {
  const { avatarColors, primary, onPrimary } = usePalette();
  const { fill, text } = isHighlighted
    ? { fill: primary, text: onPrimary }
    : avatarColors[sumCodePoints(id) % avatarColors.length];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: fill }}
    >
      <Text
        variant={getInitialsVariant(size)}
        weight="bold"
        allowFontScaling={false}
        style={{ color: text }}
      >
        {initials}
      </Text>
    </View>
  );
}

/** Overlapping avatars of `people` (`{id, name}`). `ringColor` is the token of the fill behind. */
export function AvatarStack({ people, size = 30, ringColor = 'surface' }) {
  const palette = usePalette();
  if (!people?.length) return null;
  return (
    <View aria-hidden className="flex-row" style={{ margin: -RING_WIDTH }}>
      {people.map(({ id, name }, index) => (
        <View
          key={id}
          className="rounded-full"
          style={{
            padding: RING_WIDTH,
            marginLeft: index === 0 ? 0 : -size * OVERLAP_RATIO,
            backgroundColor: palette[ringColor],
          }}
        >
          <Avatar id={id} name={name} initials={[...getInitials(name)][0]} size={size} />
        </View>
      ))}
    </View>
  );
}
