import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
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
import { useHelpHome } from './useHelpHome';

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
  const { slug, at } = useLocalSearchParams();
  const role = useRole();
  const home = useHelpHome();
  const scroller = useRef<ScrollView>(null);
  const article = ARTICLES.find((each) => each.slug === slug);
  if (!article) return <Redirect href={home} />;
  const screens = destinationsFor(role).filter(
    ({ href }) => home === '/help' && article.screens?.includes(href),
  );
  const showFound = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.md, animated: false });
  return (
    <Screen
      title={article.title}
      subtitle={article.summary}
      back={home}
      width="form"
      scrollRef={scroller}
    >
      {article.passages.map((passage, position) => (
        <View key={passage.title} onLayout={at === String(position) ? showFound : undefined}>
          <PassageCard {...passage} />
        </View>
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
