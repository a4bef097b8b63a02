// The adults' reference: the only screen with words.

import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ControlPicture } from '../../components/art/ControlPicture';
import { PictureButton } from '../../components/PictureButton';
import { useLayout } from '../../context/LayoutContext';
import { gaps, useLookStyles } from '../../context/LookContext';
import { Prose } from './components/Prose';
import { Recipe } from './components/Recipe';
import { Section } from './components/Section';
import { RECIPES } from './recipes';
import { ALBUM, BUTTONS, CREDITS, INTRODUCTION, PROGRAMMING, SURPRISES } from './sections';

export default function ReferenceScreen() {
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
      <ScrollView contentContainerStyle={styles.column}>
        <Prose>{INTRODUCTION}</Prose>
        <Section {...BUTTONS} />
        <Section {...PROGRAMMING} />
        <Prose kind="heading">Three things to try</Prose>
        <Prose>
          To teach a friend, hold it, press the pictures shown, and hold it again. Where a picture
          has a small dice, set the dice to that face first.
        </Prose>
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

const stylesFor = (colors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.ground },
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
