import { Column, FilterChip, Row, Text } from '@/shared/components';

interface ChoiceChipsProps<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  value: Choice;
  onChange: (choice: Choice) => void;
}

export function ChoiceChips<Choice extends string>(props: ChoiceChipsProps<Choice>) {
  return (
    <Column gap="xs">
      <Text weight="medium">{props.label}</Text>
      <Row wrap gap="sm">
        {props.choices.map((choice) => (
          <FilterChip
            key={choice}
            label={choice}
            selected={choice === props.value}
            onPress={() => props.onChange(choice)}
          />
        ))}
      </Row>
    </Column>
  );
}
