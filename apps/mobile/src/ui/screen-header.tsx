import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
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
  const sideStyle = {
    flexGrow: titleContent ? 0 : 1,
    flexBasis: titleContent ? 'auto' : 0,
    minWidth: TOUCH_TARGET_SIZE,
  } as const;
  return (
    <Row style={style} gap={10}>
      <Row style={sideStyle}>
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
      <Row justify="flex-end" style={sideStyle}>
        {actions}
      </Row>
    </Row>
  );
}
