import { Fragment } from 'react';
import { Text } from 'react-native';
import { findMatchRanges } from '../domain/library/searchText';
import { useTheme } from '../theme/ThemeContext';

/** Marks the normalized `words` in `text`. It must be inside an `AppText`. */
export function HighlightedText({ text, words }: { text: string; words: readonly string[] }) {
  const { colors } = useTheme();
  const matchStyle = { color: colors.onAccentContainer, backgroundColor: colors.accentContainer };
  const ranges = words.length === 0 ? [] : findMatchRanges(text, words);
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(index === 0 ? 0 : ranges[index - 1].end, start)}
          <Text style={matchStyle}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}
