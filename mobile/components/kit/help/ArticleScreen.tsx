import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Passage } from '@emw/core/help/article';
import { ARTICLES } from '@emw/core/help/library';
import { destinationsFor } from '@/components/kit/navigation/destinations';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRole } from '@/stores/session';

function PassageCard({ title, paragraphs, steps }: Passage): ReactElement {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {steps && (
        <Stack role="list" gap="sm">
          {steps.map((step, index) => (
            <Row key={step} role="listitem" align="baseline">
              <Text variant="label" color="forest" style={styles.number}>
                {index + 1}.
              </Text>
              <Text selectable>{step}</Text>
            </Row>
          ))}
        </Stack>
      )}
    </Card>
  );
}

export function ArticleScreen(): ReactElement {
  const { slug } = useLocalSearchParams();
  const role = useRole();
  const article = ARTICLES.find((each) => each.slug === slug);
  if (!article) return <Redirect href="/help" />;
  const screens = destinationsFor(role).filter(({ href }) => article.screens?.includes(href));
  return (
    <Screen title={article.title} subtitle={article.summary} back="/help" width="form">
      {article.passages.map((passage) => (
        <PassageCard key={passage.title} {...passage} />
      ))}
      <Row wrap>
        {screens.map(({ href, label, icon }) => (
          <Button key={href} label={`Open ${label}`} icon={icon} variant="soft" href={href} />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { minWidth: space.lg, flexShrink: 0 } });
