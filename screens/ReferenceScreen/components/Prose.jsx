// The reference's kinds of text.

import { StyleSheet, Text } from 'react-native';

import { gaps, useLookStyles } from '../../../context/LookContext';

/** `kind` is 'title', 'heading', 'name' or 'body'. */
export function Prose({ kind = 'body', children }) {
  const styles = useLookStyles(stylesFor);
  const isHeading = kind === 'title' || kind === 'heading';
  return (
    <Text role={isHeading ? 'heading' : undefined} style={[styles.body, styles[kind]]}>
      {children}
    </Text>
  );
}

const stylesFor = (colors) =>
  StyleSheet.create({
    body: { color: colors.glyph, fontSize: 16, lineHeight: 23, flexShrink: 1 },
    name: { fontWeight: '700' },
    heading: { fontSize: 21, lineHeight: 28, fontWeight: '700', marginTop: gaps.md },
    title: { fontSize: 21, lineHeight: 28, fontWeight: '700' },
  });
