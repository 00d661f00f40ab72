import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { counted } from '@/services/text';
import { averageText, MEASURE_NAMES, TOP_RATING, valueInWords } from '@/services/tracker/measures';
import { LEAST_DAYS, type Comparison, type Contrast } from '@/services/tracker/patterns';
import { makeStyles, space } from '@/theme';

import { AmountBar } from './AmountBar';
import { MEASURE_COLORS } from './measureColors';

const AT_A_TIME = 3;

function ContrastBars({ measure, sides }: Contrast): ReactNode {
  const styles = useStyles();
  const name = MEASURE_NAMES[measure];
  const { strong, soft } = MEASURE_COLORS[measure];
  return (
    <View style={styles.contrast}>
      <Text aria-hidden size="caption" tone="quiet" bold>
        {name}
      </Text>
      {sides.map(({ label, average, days }, index) => (
        <AmountBar
          key={label}
          label={`${label} (${days}\u00A0days)`}
          amount={averageText(average)}
          name={`${name}, ${label.toLowerCase()}: ${valueInWords(measure, average)} over ${counted(days, 'day')}`}
          fraction={average / TOP_RATING}
          color={index === 0 ? strong : soft}
        />
      ))}
    </View>
  );
}

interface Props {
  icon: LucideIcon;
  title: string;
  comparisons: Comparison[];
  /** The two kinds of day that are compared, for saying what is still missing. */
  between: string;
}

export function Comparisons({ icon, title, comparisons, between }: Props): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(AT_A_TIME);
  return (
    <Section icon={icon} title={title}>
      {comparisons.length === 0 && (
        <Text tone="quiet">
          This compares days {between}, once {LEAST_DAYS} of each have a mood or stress rating.
        </Text>
      )}
      {comparisons.slice(0, limit).map(({ noticed, contrasts }, index) => (
        <View key={noticed} style={[styles.comparison, index > 0 && styles.later]}>
          <Text>{noticed}</Text>
          <View style={styles.contrasts}>
            {contrasts.map((contrast) => (
              <ContrastBars key={contrast.measure} {...contrast} />
            ))}
          </View>
        </View>
      ))}
      {comparisons.length > limit && (
        <Button label="Show more" kind="secondary" onPress={() => setLimit(limit + AT_A_TIME)} />
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, edge, fontScale }) => ({
  comparison: { gap: 12 },
  later: { paddingTop: space.md, borderTopWidth: edge, borderColor: colors.line },
  contrasts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: space.lg },
  contrast: { flexGrow: 1, flexShrink: 1, flexBasis: 220 * fontScale, gap: space.xs },
}));
