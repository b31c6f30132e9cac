import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  ListGroup,
  Section,
  SectionHeader,
  StackScreen,
  Text,
  Touchable,
  useOpenUrl,
} from '@/shared/components';
import { useMe, useServerConfig } from '@/shared/runtime';
import { sizes, spacing } from '@/shared/theme';

const topics = {
  testing: ['dayCounts', 'notAvailable', 'missedDay', 'duration', 'offline'],
  exchange: ['handshake', 'credits', 'leaving'],
  ownApp: ['googleRule', 'sixteen', 'dropout', 'completed'],
  privacy: ['console', 'visibility'],
} as const;

type Topic = keyof typeof topics;

const allTopics = Object.keys(topics) as Topic[];
const externalTesterTopics: Topic[] = ['testing', 'privacy'];

export function HelpScreen() {
  const { t } = useTranslation('profile');
  const { data: member } = useMe();
  const { data: config } = useServerConfig();
  const openUrl = useOpenUrl();
  return (
    <StackScreen title={t('help.title')}>
      {(member?.isExternalOnly ? externalTesterTopics : allTopics).map((topic) => (
        <Section key={topic} title={t(`help.topics.${topic}`)}>
          <ListGroup>
            {topics[topic].map((key) => (
              <HelpEntry
                key={key}
                question={t(`help.entries.${key}.question`)}
                answer={t(`help.entries.${key}.answer`)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {config && (
        <Card style={styles.contact}>
          <SectionHeader title={t('help.contactTitle')} description={config.supportEmail} />
          <Button
            variant="outline"
            icon={Mail}
            label={t('help.contact')}
            onPress={() => openUrl(`mailto:${config.supportEmail}`)}
          />
        </Card>
      )}
    </StackScreen>
  );
}

function HelpEntry({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Text weight="medium" color={isExpanded ? 'primary' : 'text'}>
          {question}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  answer: { paddingBottom: spacing.lg },
  contact: { marginTop: spacing.md },
});
