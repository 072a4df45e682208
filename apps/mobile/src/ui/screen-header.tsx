import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from './theme';

/** A screen that was opened by a link may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title, `detail` a back button and `form` a close button. */
  kind?: 'tab' | 'detail' | 'form';
  /** Replaces the centred title, beside the back button. */
  titleContent?: ReactNode;
  /** Icon buttons at the end. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind = 'detail', titleContent, actions }: ScreenHeaderProps): ReactNode {
  const [actionsWidth, setActionsWidth] = useState(0);
  const style = { minHeight: TOUCH_TARGET_SIZE + 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 };
  if (kind === 'tab') {
    return (
      <Row style={style}>
        <Text variant="title" numberOfLines={1} role={title === '' ? 'none' : 'heading'} style={{ flex: 1 }}>
          {title}
        </Text>
        {actions}
      </Row>
    );
  }
  // Both sides grow equally, which centres the title for as long as the actions leave it room.
  const sideStyle = titleContent ? undefined : { flexGrow: 1, flexBasis: 0 };
  return (
    <Row style={style} gap={10}>
      <Row style={[sideStyle, { minWidth: TOUCH_TARGET_SIZE }]}>
        <IconButton
          label={kind === 'form' ? 'Close' : 'Back'}
          icon={kind === 'form' ? XIcon : CaretLeftIcon}
          onPress={navigateBack}
        />
      </Row>
      {titleContent ? (
        <Row flex={1}>{titleContent}</Row>
      ) : (
        <Text variant="bodyStrong" size={16} role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={[sideStyle, { minWidth: Math.max(TOUCH_TARGET_SIZE, actionsWidth) }]}>
        <Row onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>{actions}</Row>
      </Row>
    </Row>
  );
}
