/** The materials that books are drawn in. Like paper, they are the same in dark mode. */
export const bookbinding = {
  label: '#fbf6e9',
  labelRule: '#b9a98a',
  labelInk: '#3b3226',
  endpaper: '#efe7d6',
  pageEdge: '#f6f1e4',
  pageEdgeRule: '#d6ccb6',
  /** Shows behind a cover's picture until it is there. */
  board: '#6b5b4b',
  lightThread: '#ffffff1a',
  darkThread: '#0000001a',
  band: '#1c191766',
  shade: '#1c1917',
  /** Across a cover, from the spine to the fore edge. */
  coverLight: {
    colors: [
      '#0000004d',
      '#ffffff2e',
      '#00000014',
      '#00000052',
      '#ffffff30',
      '#ffffff00',
      '#00000000',
      '#00000021',
    ],
    locations: [0.001, 0.025, 0.07, 0.088, 0.105, 0.15, 0.95, 1],
  },
  /** Across a page, from the gutter outwards. */
  gutter: { colors: ['#2b1d0a47', '#2b1d0a14', '#2b1d0a00'], locations: [0, 0.3, 1] },
  cloths: ['#2f5d50', '#8c3b3b', '#34507a', '#c08a3e', '#6d4c7d', '#b5654a', '#7c8f69', '#3d3d45'],
  firstGradient: ['#f4a58a', '#7b5ea7'],
} as const;
