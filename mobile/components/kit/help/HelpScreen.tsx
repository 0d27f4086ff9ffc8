import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { NOT_A_REPLACEMENT, SHELVES } from '@emw/core/help/library';
import { downloadPathOf, DOWNLOADS, playerPathOf, VIDEOS } from '@emw/core/help/media';
import { attempt } from '@/lib/attempt';
import { useListSearch } from '@/components/kit/records/RecordListScreen';
import { Banner } from '@/components/ui/Banner';
import { TwoPane } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import {
  DownloadIcon,
  FileTextIcon,
  MailIcon,
  PlayIcon,
  SearchIcon,
  type IconType,
} from '@/constants/icons';
import { useOnline } from '@/stores/connection';
import { useServerAddress } from '@/stores/serverAddress';
import { HelpMatches } from './HelpMatches';
import { useHelpHome } from './useHelpHome';

interface ServedSectionProps {
  title: string;
  hint: string;
  icon: IconType;
  items: { title: string; summary: string; path: string }[];
}

/** Rows that open one of the server's files in the browser. */
function ServedSection({ title, hint, icon, items }: ServedSectionProps): ReactElement {
  const online = useOnline();
  const { address } = useServerAddress();
  const open = (path: string): void =>
    void attempt('It could not be opened', () => Linking.openURL(address + path));
  return (
    <Section title={title} hint={online ? hint : 'Connection needed to open these.'}>
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.path}
            icon={icon}
            title={item.title}
            subtitle={item.summary}
            disabled={!online}
            onPress={() => open(item.path)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function HelpScreen(): ReactElement {
  const home = useHelpHome();
  const search = useListSearch();
  const isInside = home === '/help';
  const reading = SHELVES.map(({ title, articles }) => (
    <Section key={title} title={title}>
      <ListGroup>
        {articles.map((article) => (
          <ListRow
            key={article.slug}
            icon={FileTextIcon}
            title={article.title}
            subtitle={article.summary}
            href={`${home}/${article.slug}`}
          />
        ))}
      </ListGroup>
    </Section>
  ));
  const more = (
    <>
      <ServedSection
        title="Videos"
        hint="Short and captioned. They open in your browser."
        icon={PlayIcon}
        items={VIDEOS.map((video) => ({ ...video, path: playerPathOf(video) }))}
      />
      <ServedSection
        title="Templates to download"
        hint="They download through your browser."
        icon={DownloadIcon}
        items={DOWNLOADS.map((file) => ({ ...file, path: downloadPathOf(file.name) }))}
      />
      {isInside && (
        <Section title="Support">
          <ListGroup>
            <ListRow
              icon={MailIcon}
              title="Contact support"
              subtitle="Write to the operator of this server"
              href="/help/support"
            />
          </ListGroup>
        </Section>
      )}
      <Banner tone="neutral" message={NOT_A_REPLACEMENT} />
    </>
  );
  return (
    <Screen title="Help" {...(isInside ? { eyebrow: 'Workspace' } : { back: '/' })}>
      <TextField
        label="Search help"
        hideLabel
        icon={SearchIcon}
        placeholder="Search help"
        autoCorrect={false}
        value={search.typed}
        onChangeText={search.onType}
      />
      <TwoPane main={search.q ? <HelpMatches query={search.q} /> : reading} side={more} />
    </Screen>
  );
}
