import type { PropsWithChildren, ReactNode } from 'react';
import { CourtIllustration } from './court-art';
import type { IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { IconTile } from './tile';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  /** Replaces the court illustration with a small tile, for a section of a screen. */
  icon?: IconComponent;
}>;

/** Children are the buttons that lead on. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      gap={16}
      style={{ flexGrow: 1, paddingVertical: 24, paddingHorizontal: 16 }}
    >
      {icon ? <IconTile icon={icon} /> : <CourtIllustration />}
      <Column gap={4} style={{ maxWidth: 330 }}>
        <Text variant="heading" size={icon ? 24 : 28} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children ? (
        <Column gap={4} style={{ minWidth: 220 }}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}
