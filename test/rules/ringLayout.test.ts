import { getRingLayout } from '@/components/player/ringLayout';
import { getSubjectTop } from '@/components/scenes/frames';

// Each height is what the title and the controls leave of the window.
const SCENES = {
  '320 × 568': { width: 320, height: 320, paddingTop: 32, fontScale: 1 },
  '375 × 667': { width: 375, height: 419, paddingTop: 32, fontScale: 1 },
  '390 × 844': { width: 390, height: 562, paddingTop: 59, fontScale: 1 },
  '390 × 844 with 200% text': { width: 390, height: 538, paddingTop: 59, fontScale: 2 },
  '1024 × 768': { width: 1024, height: 500, paddingTop: 36, fontScale: 1 },
};

test.each(Object.entries(SCENES))('at %s, the ring is above the scene’s subject', (_, scene) => {
  const { top, diameter } = getRingLayout(scene);
  expect(top + diameter).toBeLessThanOrEqual(getSubjectTop(scene.width, scene.height));
});

test('a tall phone has the full-size ring under the header', () => {
  expect(getRingLayout(SCENES['390 × 844'])).toEqual({
    top: 119,
    diameter: 204,
    isInHeader: false,
  });
});
