// Jest runs no CSS animation, and a browser forgives much. A phone throws on a style that
// Reanimated cannot make sense of, so every one that the app uses goes through its native parser.

import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  normalizeAnimationKeyframes,
  normalizeCSSTransitionProperties,
  normalizeSingleCSSAnimationSettings,
} from 'react-native-reanimated/src/css/native/normalization';

import { pagesOf, storedAlbum } from '../support/pictures';
import { renderApp } from './support/renderApp';

test('every animation and transition is one that a phone can play, from its first frame', async () => {
  const app = await renderApp(storedAlbum(pagesOf(1)));
  const [animations, transitions] = [new Map(), new Set()];
  const acts = [
    () => app.tap('owl', 'album', 'turtle'),
    () => app.tap('step'),
    () => app.teach('owl', '12 step'),
    () => app.tap('album', 'rake'),
    () => app.teach('mouse', 'owl'),
    () => (app.hold('owl'), app.tap('mouse')),
    () => (app.hold('album'), app.hold('rake')),
    () => app.wait(2700),
  ];
  for (const act of acts) {
    act();
    for (const { props } of screen.UNSAFE_root.findAll((node) => Array.isArray(node.props.style))) {
      const style = StyleSheet.flatten(props.style);
      // iOS recycles such a view, and its gesture stays on the old one.
      expect(style.display).not.toBe('none');
      if (style.animationName) animations.set(style.animationName, style);
      if (style.transitionProperty) transitions.add(style);
    }
  }

  expect(animations.size).toBeGreaterThanOrEqual(15);
  for (const [{ cssRules }, style] of animations) {
    const { duration, fillMode } = normalizeSingleCSSAnimationSettings(style);
    expect(duration).toBeGreaterThan(0);
    expect(fillMode).toMatch(/backwards|both/);
    const [firstPose] = Object.values(cssRules);
    if ('opacity' in firstPose) expect(style.opacity).toBe(firstPose.opacity);
    const { propKeyframes } = normalizeAnimationKeyframes(cssRules, 'RCTView');
    expect(Object.keys(propKeyframes).sort()).toEqual(Object.keys(firstPose).sort());
  }
  expect(transitions.size).toBeGreaterThan(0);
  for (const style of transitions) expect(normalizeCSSTransitionProperties(style)).not.toBeNull();
});
