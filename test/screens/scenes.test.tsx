import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { LinearGradient, Path, RadialGradient } from 'react-native-svg';

import { Scene } from '@/components/scenes/Scene';
import { sceneCoats } from '@/components/scenes/sceneCoats';
import { CATEGORIES } from '@/types/sound';

const paths = () => screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
const gradientIds = () =>
  [LinearGradient, RadialGradient].flatMap((type) =>
    screen.UNSAFE_queryAllByType(type).map(({ props }) => props.id),
  );

describe.each([...CATEGORIES, 'own'])('the %s scene', (kind) => {
  test.each(['full', 'banner', 'square'])('draws %s with well-formed paths', (variant) => {
    render(<Scene kind={kind} variant={variant} />);

    // A phone's path parser throws on what a browser skips, such as NaN.
    for (const { d } of paths()) expect(d).toMatch(/^M[-\d. mlhvcsqtaz]+$/i);
  });

  test('is light enough for a long list of cards, and worked out once', () => {
    render(<Scene kind={kind} variant="banner" />);

    expect(paths().length).toBeLessThanOrEqual(20);
    expect(paths().reduce((characters, { d }) => characters + d.length, 0)).toBeLessThan(50_000);
    expect(sceneCoats(kind, 'banner')).toBe(sceneCoats(kind, 'banner'));
  });
});

test('two copies of a scene each paint with gradients of their own', () => {
  render(
    <>
      <Scene kind="rain" variant="banner" />
      <Scene kind="rain" variant="banner" />
    </>,
  );

  const ids = gradientIds();
  const used = paths().flatMap(({ fill }) => fill.match(/^url\(#(.+)\)$/)?.[1] ?? []);
  expect(new Set(ids).size).toBe(ids.length);
  expect(used.sort()).toEqual(ids.sort());
});

test('screen readers pass over a scene', () => {
  render(<Scene kind="rain" variant="full" />);

  expect(isHiddenFromAccessibility(screen.UNSAFE_getAllByType(Path)[0])).toBe(true);
});
