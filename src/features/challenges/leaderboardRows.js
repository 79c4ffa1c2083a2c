import { i18n } from '@/i18n';
import { formatOrdinal } from '@/lib/locale/text';

import { findFractionDigitCount, formatAmount, formatAmountWithUnit } from './amounts';

const PODIUM_ROW_COUNT = 3;

/** Returns the precision at which different ranks show different totals, the member's own too. */
export function findTotalFractionDigitCount(rows, challenge) {
  return findFractionDigitCount([challenge.total ?? 0, ...rows.map((row) => row.total)], challenge);
}

/** Returns the row's texts. `memberName` is for the avatar and `label` for the screen reader. */
export function describeLeaderboardRow(
  { rank, name, total, isOwn },
  challenge,
  fractionDigitCount,
) {
  const memberName = name || i18n.t('challenges.leaderboard.unnamed');
  const displayedName = isOwn ? i18n.t('challenges.leaderboard.you') : memberName;
  const label = i18n.t('challenges.leaderboard.row', {
    rank: formatOrdinal(rank),
    name: displayedName,
    total: formatAmountWithUnit(total, challenge, fractionDigitCount),
  });
  const displayedTotal = formatAmount(total, challenge, fractionDigitCount);
  return { memberName, displayedName, displayedTotal, label };
}

/** Pages are offsets, so a row can repeat when totals change between two requests. */
export function removeDuplicateRows(rows) {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Returns the first three rows, or none while the third has no total or is tied with the fourth. */
export function listPodiumRows(rows) {
  const [third, fourth] = rows.slice(PODIUM_ROW_COUNT - 1);
  const isDecided = third?.total > 0 && third.rank !== fourth?.rank;
  return isDecided ? rows.slice(0, PODIUM_ROW_COUNT) : [];
}
