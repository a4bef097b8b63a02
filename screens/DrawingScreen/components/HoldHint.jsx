// Shows what holding a friend does: the hat lands on an untrained one, and a medal on the pupil.

import Animated from 'react-native-reanimated';

import { Emoji } from '../../../components/art/Emoji';
import { Hat } from '../../../components/art/FriendPicture';
import { animation, fades } from '../../../components/motion';
import { HINT_MS } from '../../../components/PictureButton/HoldRing';
import { common } from '../../../components/shapes';
import { useLook } from '../../../context/LookContext';
import { useCue } from '../../../context/ToyContext';
import { HINTS } from '../../../engine/cues';

// It lands as the hint's ring comes full.
const ABOVE = { opacity: 0, transform: [{ translateY: '-45%' }] };
const ON = { opacity: 1, transform: [{ translateY: '0%' }] };
const DIPPING_ON = animation({ 0: ABOVE, 45: ON, 80: ON, 100: ABOVE }, HINT_MS);
const FADING_ON = animation(fades(0, 1, 1, 1, 0), HINT_MS);

const AT_THE_BADGE = { alignItems: 'flex-end', justifyContent: 'flex-end' };

export function HoldHint({ id, isInSchool, size }) {
  const { reducedMotion } = useLook();
  const hint = useCue(id, ...HINTS);
  return (
    hint && (
      <Animated.View
        key={hint.count}
        testID={`${isInSchool ? 'medal' : 'hat'}-hint-${id}`}
        style={[common.overlay, AT_THE_BADGE, reducedMotion ? FADING_ON : DIPPING_ON]}
      >
        {isInSchool ? <Emoji name="medal" size={size * 0.6} /> : <Hat size={size} />}
      </Animated.View>
    )
  );
}
