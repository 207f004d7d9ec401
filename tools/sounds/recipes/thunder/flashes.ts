import type { Flash } from '../../models/thunder/thunder';

export const DISTANT_FLASHES: Flash[] = [
  {
    seconds: 9.5,
    distanceM: 3200,
    branches: [
      [0.4, -5],
      [2.2, 1],
      [4.9, -1],
    ],
  },
  {
    seconds: 8,
    distanceM: 5000,
    branches: [
      [0.8, 0],
      [3.6, -2],
    ],
    levelDb: -3,
  },
  {
    seconds: 9,
    distanceM: 4000,
    branches: [
      [0.3, -6],
      [1.5, -2],
      [4, 1],
    ],
    levelDb: -1,
  },
];

export const PASSING_FLASHES: Flash[] = [
  {
    seconds: 9,
    distanceM: 600,
    leadersDb: -2,
    branches: [
      [0.5, 3],
      [2.1, 2],
      [4.4, 1],
    ],
  },
  {
    seconds: 8.5,
    distanceM: 1700,
    branches: [
      [0.3, -4],
      [1.8, 1],
      [4, -1],
    ],
    levelDb: -2,
  },
  {
    seconds: 8,
    distanceM: 4000,
    branches: [
      [0.7, 0],
      [3.3, 0],
    ],
    levelDb: -4,
  },
];

export const ROLLING_FLASHES: Flash[] = [
  {
    seconds: 12.5,
    distanceM: 1700,
    branches: [
      [0.3, -7],
      [1.3, 0],
      [4.4, 1],
      [5.3, -1],
      [7.8, -1],
    ],
  },
  {
    seconds: 10.5,
    distanceM: 2500,
    branches: [
      [0.7, -1],
      [1.6, -2],
      [5, 0],
    ],
  },
  {
    seconds: 12.5,
    distanceM: 1300,
    branches: [
      [0.4, -7],
      [3.2, 0],
      [4, 2],
      [6, -1],
      [8.2, 1],
    ],
  },
  {
    seconds: 10.5,
    distanceM: 2900,
    branches: [
      [0.2, -5],
      [2.6, 1],
      [3.7, -2],
      [5.9, -3],
    ],
  },
  {
    seconds: 11.5,
    distanceM: 2000,
    branches: [
      [1, 0],
      [2.8, -4],
      [5.6, 1],
      [6.5, 0],
    ],
  },
];
