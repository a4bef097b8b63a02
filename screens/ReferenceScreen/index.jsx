// The adults' reference: the only screen with words.

import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ControlPicture } from '../../components/art/ControlPicture';
import { PictureButton } from '../../components/PictureButton';
import { useLayout } from '../../context/LayoutContext';
import { gaps, useLookStyles } from '../../context/LookContext';
import { useToyState } from '../../context/ToyContext';
import { Prose } from './components/Prose';
import { Recipe } from './components/Recipe';
import { Section } from './components/Section';
import { RECIPES } from './recipes';
import {
  ALBUM,
  BUTTONS,
  CREDITS,
  HOW_TO_FOLLOW,
  INTRODUCTION,
  PROGRAMMING,
  SURPRISES,
} from './sections';

/** `placeRef` holds how far down the reader was, so that a recipe is still there on return. */
function Reference({ placeRef }) {
  const scrollView = useRef(null);
  const returnToPlace = () =>
    scrollView.current?.scrollTo({ y: placeRef.current, animated: false });
  // A browser reports the end of a scroll late, and as the top if the text has closed meanwhile.
  const notePlace = ({ nativeEvent }) => {
    if (scrollView.current) placeRef.current = nativeEvent.contentOffset.y;
  };
  const styles = useLookStyles(stylesFor);
  const size = Math.min(useLayout().size, 64);
  return (
    <SafeAreaView testID="reference" style={[StyleSheet.absoluteFill, styles.screen]}>
      <View style={styles.header}>
        <PictureButton id="back" size={size}>
          <ControlPicture name="back" size={size} />
        </PictureButton>
        <Prose kind="title">For adults</Prose>
      </View>
      <ScrollView
        ref={scrollView}
        testID="reference-text"
        style={styles.text}
        contentContainerStyle={styles.column}
        onContentSizeChange={returnToPlace}
        onScroll={notePlace}
        scrollEventThrottle={16}
      >
        <Prose>{INTRODUCTION}</Prose>
        <Section {...BUTTONS} />
        <Section {...PROGRAMMING} />
        <Prose kind="heading">Three things to try</Prose>
        <Prose>{HOW_TO_FOLLOW}</Prose>
        {RECIPES.map((recipe) => (
          <Recipe key={recipe.title} {...recipe} />
        ))}
        <Section {...ALBUM} />
        <Section {...SURPRISES} />
        <Prose kind="heading">Art</Prose>
        <Prose>{CREDITS}</Prose>
      </ScrollView>
    </SafeAreaView>
  );
}

export default function ReferenceScreen() {
  const placeRef = useRef(0);
  return useToyState(({ view }) => view === 'reference') ? <Reference placeRef={placeRef} /> : null;
}

const stylesFor = (colors) =>
  StyleSheet.create({
    // In a browser, a double tap must not zoom the page.
    screen: { backgroundColor: colors.ground, touchAction: 'manipulation' },
    text: { touchAction: 'manipulation' },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: gaps.sm,
      paddingHorizontal: gaps.sm,
      paddingVertical: gaps.xs,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.hairline,
    },
    column: {
      width: '100%',
      maxWidth: 720,
      alignSelf: 'center',
      gap: gaps.sm,
      padding: gaps.md,
      paddingBottom: gaps.xl,
    },
  });
