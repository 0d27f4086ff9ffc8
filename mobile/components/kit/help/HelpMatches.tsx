import type { ReactElement } from 'react';
import { searchHelp } from '@emw/core/help/search';
import { joined } from '@emw/core/utils/text';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { FileTextIcon, SearchIcon } from '@/constants/icons';
import { useHelpHome } from './useHelpHome';

export function HelpMatches({ query }: { query: string }): ReactElement {
  const home = useHelpHome();
  const matches = searchHelp(query);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Nothing found"
        message="Check the spelling, or try fewer words."
      />
    );
  }
  return (
    <Section title="Found in help" count={matches.length}>
      <ListGroup>
        {matches.map(({ article, passage, excerpt }) => (
          <ListRow
            key={`${article.slug} ${passage.title}`}
            icon={FileTextIcon}
            title={joined([article.title, passage.title], ': ')}
            subtitle={excerpt}
            href={`${home}/${article.slug}?at=${article.passages.indexOf(passage)}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
