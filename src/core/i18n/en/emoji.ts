export const emoji = {
  search: 'Search emoji',
  noMatch: {
    title: 'No emoji by that name',
    body: 'Try a plainer word, such as “heart” or “dog”.',
  },
  sections: {
    results: 'Results',
    recent: 'Recently used',
    smileys_emotion: 'Smileys',
    people_body: 'People',
    animals_nature: 'Animals and nature',
    food_drink: 'Food and drink',
    travel_places: 'Travel and places',
    activities: 'Activities',
    objects: 'Objects',
    symbols: 'Symbols',
    flags: 'Flags',
  },
  chooseSkinTone: 'Choose a skin tone',
  skinTones: {
    none: 'No skin tone',
    light: 'Light skin tone',
    mediumLight: 'Medium-light skin tone',
    medium: 'Medium skin tone',
    mediumDark: 'Medium-dark skin tone',
    dark: 'Dark skin tone',
  },
} as const;
