// The words of the adults' reference. Each entry stands beside the picture that it names.

export const INTRODUCTION =
  'Your child steers a turtle that draws with its tail, and teaches five animal friends to do ' +
  'the steering. That is programming: sequences, procedures and loops, with nothing to read.';

export const BUTTONS = {
  title: 'The buttons',
  entries: [
    { picture: 'step', name: 'Step', text: 'Walks one step forward and draws a line.' },
    { picture: 'left', name: 'Rotate Left', text: 'Turns 30° to the turtle’s own left.' },
    {
      picture: 'right',
      name: 'Rotate Right',
      text: 'Turns 30° to its right. Three turns make a square corner, and twelve a full circle.',
    },
    {
      picture: 'color',
      name: 'Color',
      text: 'Moves on to the next of eight colors. The ring round the turtle shows it.',
    },
    {
      picture: 'size',
      name: 'Size',
      text: 'Switches between big and small steps. Four small steps make a big one.',
    },
    {
      picture: 'center',
      name: 'Center',
      text: 'Brings the turtle back to the middle without drawing. It pulses when the turtle has wandered off.',
    },
    {
      picture: 'rake',
      name: 'Rake',
      text: 'Stops the turtle, clears the canvas and starts again from the middle. The friends keep what they know.',
    },
  ],
};

export const PROGRAMMING = {
  title: 'Friends and dice',
  entries: [
    {
      picture: 'monkey',
      state: 'inSchool',
      name: 'School (procedures)',
      text: 'Hold a friend until its ring fills. It puts on a hat, forgets its old lesson and remembers every press from now on. Hold it again to end school.',
    },
    {
      picture: 'monkey',
      state: 'trained',
      name: 'Replay',
      text: 'A friend with a certificate repeats its lesson when tapped. It starts from wherever the turtle is, in the present color and size, so one lesson makes many pictures.',
    },
    {
      picture: 'elephant',
      state: 'inSchool',
      name: 'Nesting',
      text: 'Tap a trained friend during another’s lesson, and the pupil learns to call on it.',
    },
    {
      picture: 'dice',
      name: 'Dice (loops)',
      text: 'Tap to choose 1 to 6, 12, 18, 24, 30 or 36; from 12 on, count the little sixes. The next turtle button or friend runs that many times, and the dice goes back to 1. Lessons remember the dice too.',
    },
    {
      picture: 'owl',
      name: 'School’s limits',
      text: 'A shake means no. Only one friend goes to school at a time. The pupil cannot be asked to draw, and cannot call a friend that calls it back. A lesson holds 2,000 presses, and one tap runs for at most 20,000 moves.',
    },
  ],
};

export const ALBUM = {
  title: 'The album',
  entries: [
    {
      picture: 'album',
      name: 'Saving',
      text: 'Tap to save the picture together with what the friends know. The album holds 200 pages. A warning sign here means the device could not save: free some space, and the next press tries again.',
    },
    {
      picture: 'openAlbum',
      name: 'Looking',
      text: 'Hold the same button to open the album; it turns red. Swipe to turn the pages, and tap one to bring it back. Press the red button to leave.',
    },
    {
      picture: 'rake',
      name: 'Deleting',
      text: 'In the album, hold Rake. The page wiggles and dims, and is swept away two seconds after you let go.',
    },
    {
      picture: 'undo',
      name: 'Keeping it after all',
      text: 'Tap this chip before its ring runs out, or leave the album.',
    },
  ],
};

export const SURPRISES = {
  title: 'Good to know',
  entries: [
    {
      picture: 'center',
      name: 'Center also resets the heading',
      text: 'The turtle faces up again, so a lesson with Center in it draws the same lines each time.',
    },
    {
      picture: 'elephant',
      state: 'trained',
      name: 'Retraining a friend changes its callers',
      text: 'If Elephant calls Monkey and Monkey learns something new, Elephant draws the new thing.',
    },
    {
      picture: 'right',
      name: 'A press during a run lands mid-figure',
      text: 'It changes the picture at once. A lesson keeps presses in order, though, so its replay finishes the figure first. Wait for the turtle if the two should match.',
    },
    {
      picture: 'openAlbum',
      name: 'Tapping a page replaces things',
      text: 'All five friends and the unsaved drawing give way to the page’s. Save first to keep them.',
    },
    {
      picture: 'album',
      name: 'Pictures stay on this device only',
      text: 'Nothing is sent anywhere, and cloud backup is off, so removing the app removes the album. A drawing that was not saved is gone when the app closes; the friends are always kept.',
    },
  ],
};

export const CREDITS =
  'The animals, hat, medal and book are from Fluent Emoji, © Microsoft Corporation, under the MIT ' +
  'License. The button icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.';
