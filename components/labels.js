// What screen readers, and the adults' reference, call the buttons.

const LABELS = {
  step: 'Step',
  left: 'Rotate Left',
  right: 'Rotate Right',
  color: 'Color',
  size: 'Size',
  dice: 'Dice',
  center: 'Center',
  rake: 'Rake',
  album: 'Album',
  info: 'Reference for adults',
  back: 'Back',
  monkey: 'Monkey',
  elephant: 'Elephant',
  owl: 'Owl',
  hamster: 'Hamster',
  mouse: 'Mouse',
};

export const labelOf = (button) => LABELS[button];
