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
  {
    seconds: 12,
    distanceM: 3600,
    branches: [
      [0.6, -2],
      [3.1, -5],
      [5.2, 1],
      [7.4, -3],
    ],
    levelDb: -1,
  },
  {
    seconds: 6.5,
    distanceM: 4500,
    branches: [
      [0.9, 0],
      [2, -3],
    ],
    levelDb: -3,
  },
  {
    seconds: 10.5,
    distanceM: 2800,
    branches: [
      [0.3, -7],
      [1.2, 1],
      [2.9, -2],
      [5.8, -4],
    ],
    levelDb: 0,
  },
  {
    seconds: 11,
    distanceM: 6000,
    branches: [
      [1, -3],
      [3.8, 0],
      [6, -1],
    ],
    levelDb: -4,
  },
  {
    seconds: 8.5,
    distanceM: 3400,
    branches: [
      [0.5, -4],
      [2.7, 0],
      [3.5, 1],
    ],
    levelDb: -2,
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
  {
    seconds: 9.5,
    distanceM: 1100,
    branches: [
      [0.4, -1],
      [1.4, 2],
      [3.6, -1],
      [5.3, 0],
    ],
    levelDb: -1,
  },
  {
    seconds: 7,
    distanceM: 2400,
    branches: [
      [0.6, -2],
      [2.4, 1],
    ],
    levelDb: -3,
  },
  {
    seconds: 9.5,
    distanceM: 3100,
    branches: [
      [0.3, -6],
      [2.6, 0],
      [4.8, 1],
    ],
    levelDb: -3,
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
