import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Column, Divider, Row } from './layout';
import { getNameLineLimit } from './line-limit';
import { Text } from './text';
import type { ColorToken } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

// With large text, an action that leaves the content less than this moves to a line of its own.
const LARGE_TEXT_CONTENT_WIDTH = 230;

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  subtitle?: ReactNode;
  icon?: IconComponent;
  iconColor?: ColorToken;
  leading?: ReactNode;
  /** Static content at the end. A pressable row without `trailing` or `action` shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own. It is outside the row's press area, so that screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = 'textMuted',
  ...props
}: ListRowProps): ReactNode {
  const { leading, trailing, action, onPress } = props;
  const isLargeText = useIsLargeText();
  const hasChevron = onPress && trailing === undefined && !action;
  // A pressable row leads to the full text.
  const subtitleLineLimit = onPress && !isLargeText ? 3 : undefined;
  const content = (
    <Row gap={12} style={{ minHeight: 52, paddingVertical: 8 }}>
      {leading}
      {icon && <Icon icon={icon} color={iconColor} size={22} weight="fill" />}
      <Column flex={1}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={getNameLineLimit(title, isLargeText ? 4 : 2)}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasChevron ? <Icon icon={CaretRightIcon} color="textMuted" size={16} /> : trailing}
    </Row>
  );
  return (
    <Row wrap={isLargeText} justify="flex-end" style={{ rowGap: 0 }}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: isLargeText ? LARGE_TEXT_CONTENT_WIDTH : 0 }}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </Column>
      {action ? <Row style={{ flexShrink: 1, paddingVertical: 4 }}>{action}</Row> : null}
    </Row>
  );
}

/** Puts a divider between its children. */
export function List({ children }: PropsWithChildren): ReactNode {
  return (
    <Column>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={{ paddingVertical: 2 }}>
      <List>{children}</List>
    </Card>
  );
}
