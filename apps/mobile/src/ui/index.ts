export { ActionMenu } from './ActionMenu';
export { Avatar } from './Avatar';
export { Button } from './Button';
export { Card } from './Card';
export { Chip, ChipGroup } from './Chip';
export { useConfirm } from './ConfirmProvider';
export { DateTimeField } from './DateTimeField';
export { EmptyState } from './EmptyState';
export { ErrorNotice, ErrorState } from './ErrorState';
export { FormTextField } from './FormTextField';
export { Header, LargeHeader } from './Header';
export { Icon, IconBadge, type IconComponent } from './Icon';
export { IconButton } from './IconButton';
export { Introduction } from './Introduction';
export { Divider, List } from './List';
export { ListRow } from './ListRow';
export { Notice } from './Notice';
export { OptionRow } from './OptionRow';
export { Screen } from './Screen';
export { Section } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { Spinner } from './Spinner';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
export { copyText, getErrorText, showErrorToast, showToast, triggerHaptic } from './feedback';
export {
  type ColorName,
  darkTheme,
  fontFamilies,
  lightTheme,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  ThemeOverride,
  typography,
  useTheme,
} from './theme';
export { toggleValue } from './toggleValue';
export { useRefreshControl } from './useRefreshControl';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
