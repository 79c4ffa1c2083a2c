export { Avatar, AvatarStack } from './Avatar';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { CheckboxRow } from './CheckboxRow';
export { CheckCircle } from './CheckCircle';
export { ChipGroup } from './ChipGroup';
export { ChipRow } from './ChipRow';
export { ConfirmSheet } from './ConfirmSheet';
export { CountBadge } from './CountBadge';
export { DateField } from './DateField';
export { Field } from './Field';
export { FormTextField } from './FormTextField';
export { Headline } from './Headline';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconCircle, RowIcon } from './IconCircle';
export { IconLabel } from './IconLabel';
export { ListRow } from './ListRow';
export { PageFade } from './PageFade';
export { ProgressBar } from './ProgressBar';
export { QueryList } from './QueryList';
export { QueryScroll } from './QueryScroll';
export { Divider, RowGroup } from './RowGroup';
export { Screen } from './Screen';
export { BackButton, ScreenHeader } from './ScreenHeader';
export { ScrollContent } from './ScrollContent';
export { Section, SectionHeading } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { SheetProvider } from './SheetProvider';
export {
  CardListSkeleton,
  DetailSkeleton,
  ListSkeleton,
  RowGroupSkeleton,
  Skeleton,
  SkeletonBlock,
  SkeletonHeading,
  SkeletonHeadline,
  SkeletonRows,
} from './Skeleton';
export { Spinner } from './Spinner';
export { EmptyState, ErrorState, QueryPlaceholder, UnavailableState } from './StateViews';
export { StatusPill } from './StatusPill';
export { SwitchRow } from './SwitchRow';
export { BarTextLimit, Text } from './Text';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
