import { Text } from './text';

const MAX_SHORT_NAME_LENGTH = 24;
const LONG_NAME_VARIANTS = { title: 'section', section: 'cardTitle' } as const;

interface NameHeadingProps {
  name: string;
  variant?: keyof typeof LONG_NAME_VARIANTS;
  align?: 'center';
}

/** The name of the app or member that a screen is about. A long one is set one size smaller. */
export function NameHeading({ name, variant = 'section', align }: NameHeadingProps) {
  const isLong = name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <Text role="heading" variant={isLong ? LONG_NAME_VARIANTS[variant] : variant} align={align}>
      {name}
    </Text>
  );
}
