import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '@/shared/theme';

import { Card } from './card';
import { IconTile } from './icon';
import { Row, TextColumn } from './layout';
import { SectionHeader } from './section-header';

interface SectionCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  /** A minor action at the end of the heading. */
  trailing?: ReactNode;
}

/** A card that explains one thing beside an icon, above its actions. */
export function SectionCard({
  icon,
  tone,
  title,
  description,
  trailing,
  children,
}: SectionCardProps) {
  return (
    <Card>
      <Row wrap align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <TextColumn>
          <SectionHeader title={title} description={description} />
        </TextColumn>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
