export { Avatar } from './avatars/Avatar';
export { avatarColorsFor } from './avatars/avatarLook';
export { AvatarPair, AvatarStack } from './avatars/AvatarStack';
export { RoomTile } from './avatars/RoomTile';

export { Icon, type IconName } from './basics/Icon';
export { Logo } from './basics/Logo';
export { Picture } from './basics/Picture';
export { PINNED_TEXT_GROWTH, Span, Text } from './basics/Text';
export { Touchable, type TouchableProps } from './basics/Touchable';

export { Button } from './controls/Button';
export { Chip } from './controls/Chip';
export { CHOICE_PICTURE_SIZE, ChoiceChip } from './controls/ChoiceChip';
export { IconButton, type IconButtonProps } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';

export { BareInput } from './fields/BareInput';
export { FieldError } from './fields/FieldError';
export { FormField } from './fields/FormField';
export { PasswordField } from './fields/PasswordField';
export { SearchField } from './fields/SearchField';

export { FormScreen } from './layout/FormScreen';
export { Screen } from './layout/Screen';
export { ScreenHeader } from './layout/ScreenHeader';
export { TabBar, useTabBarClearance } from './layout/TabBar';
export { TabHeader } from './layout/TabHeader';

export { Card } from './lists/Card';
export { CheckMark } from './lists/CheckMark';
export { ListGroup } from './lists/ListGroup';
export { ListRow } from './lists/ListRow';
export { SectionLabel } from './lists/SectionLabel';
export { SwitchRow } from './lists/SwitchRow';

export { OverlayHost } from './overlays/OverlayHost';
export { OverlayProvider, useSheets, useToast } from './overlays/OverlayProvider';
export { SheetAction } from './overlays/SheetAction';
export { SheetTitle } from './overlays/SheetTitle';
export { useConfirm, type Confirmation } from './overlays/useConfirm';
export { usePickOption, type PickerOption } from './overlays/usePickOption';

export { EmptyState } from './states/EmptyState';
export { ErrorBoundary } from './states/ErrorBoundary';
export { ErrorState } from './states/ErrorState';
export { InlineNotice } from './states/InlineNotice';
export { NextPageNote } from './states/NextPageNote';
export { OfflinePill } from './states/OfflinePill';
export { Skeleton, SkeletonGroup, SkeletonRows } from './states/Skeleton';
