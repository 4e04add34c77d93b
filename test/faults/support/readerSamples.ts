/** One valid input for each reader, using as much of its format as possible. */
import { createIcs } from '../../support/calendars';
import { DAL_RECIPE_DATA } from '../../support/recipes';

export const RECIPE_JSON = JSON.stringify({
  ...DAL_RECIPE_DATA,
  recipeIngredient: ['1 1/2 cups (300 g) <b>lentils</b>', '2-3 tbsp oil', '½ x 400ml tin, drained'],
  recipeInstructions: [
    { '@type': 'HowToSection', name: 'Base', itemListElement: DAL_RECIPE_DATA.recipeInstructions },
    '1. Fry &amp; stir. 2. Serve.',
  ],
});

export const RECIPE_MICRODATA = `<article itemscope itemtype="https://schema.org/Recipe">
  <h1 itemprop="name">Dal</h1><meta itemprop="recipeYield" content="Serves 4">
  <ul><li itemprop="recipeIngredient"><b>400 g</b> lentils<li itemprop="recipeIngredient">1/2 tsp salt</ul>
  <p itemprop="nutrition" itemscope><i itemprop="calories">410 kcal</i></p>
  <ol itemprop="recipeInstructions"><li>Rinse.</li><li>Simmer.</li></ol>
</article>`;

export const CALENDAR_TEXT = createIcs(
  [
    [
      'UID:review',
      'SUMMARY:Review\\, monthly',
      'DESCRIPTION:<p>Room 4</p>\\nBring notes',
      'DTSTART;TZID=Office:20270104T090000',
      'DURATION:PT1H30M',
      'RRULE:FREQ=MONTHLY;INTERVAL=1;BYDAY=MO,TU;BYSETPOS=1;COUNT=12',
      'EXDATE;TZID=Office:20270201T090000',
    ],
    [
      'UID:review',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270301T080000Z',
      'DTSTART;TZID=Europe/Paris:20270302T100000',
      'DTEND:20270302T110000Z',
    ],
    [
      'UID:birthday',
      'DTSTART;VALUE=DATE:19900131',
      'RRULE:FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=31;UNTIL=20400101',
      'RDATE;VALUE=DATE:20270210',
    ],
  ],
  [
    'X-WR-CALNAME:Work',
    'BEGIN:VTIMEZONE',
    'TZID:Office',
    'BEGIN:STANDARD',
    'DTSTART:19701025T030000',
    'TZOFFSETFROM:+0200',
    'TZOFFSETTO:+0100',
    'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU',
    'END:STANDARD',
    'END:VTIMEZONE',
  ],
);

export const CSV_TEXT = `My runs
Date,Distance (km),Surface,Raced,Shoes bought,Remark,Pulse
2026-02-01 07:30,5.5,Trail,yes,13/01/2026,"Wet, ""cold"" #winter",141
13 Feb 2026,"1,200",Sand,no,2026-01-13,=1+1,150`;

export const MARKDOWN_TEXT = `---
title: "Ridge walk"
date: 2024-03-15 09:30:00+01:00
updated: 16 March 2024
due: 2024-04-01
completed?: no
tags: [walks, outdoors/hills]
place: {name: Ridge, height: 712}
---
# Ridge walk

> **Cold** and _clear_ with @Ada #winter !summit

- [x] See [the map](<map.pdf> "Map") and [[Other note|this]]
  1. \`code\` ~~gone~~ <https://example.com/a_b>

| a | b |
| - | - |
![[map.pdf|200]] <img src="map.pdf">`;

export const DAY_ONE_JSON = JSON.stringify({
  entries: [
    {
      creationDate: '2024-03-15T09:30:00Z',
      modifiedDate: '2024-03-16T10:00:00Z',
      timeZone: 'Asia/Tokyo',
      text: '# Harbour\n\nFog\\. ![Map](dayone-moment://A1) dayone://view?entryId=B2',
      tags: ['travel', 'sea side'],
      starred: true,
      location: { placeName: 'Pier 4', localityName: 'Kobe' },
      weather: { temperatureCelsius: 11.5, conditionsDescription: 'Fog' },
      photos: [{ identifier: 'A1', md5: 'map', orderInEntry: 0 }],
    },
  ],
});

export const KEEP_JSON = JSON.stringify({
  title: 'Packing',
  textContent: '*Light* bags https://example.com/a_b',
  listContent: [{ text: 'Boots', isChecked: true }],
  labels: [{ name: 'Trips' }],
  attachments: [{ filePath: 'map.pdf' }],
  annotations: [{ url: 'https://example.com/list' }],
  isTrashed: false,
  createdTimestampUsec: 1710495000000000,
  userEditedTimestampUsec: 1710581400000000,
});

export const LINKS_TEXT = [
  'add/entry?kind=checklist&title=Groceries&text=-%20[x]%20Milk%0A%20%20Oat #errands',
  'add/items?checklist=Groceries&text=Milk&text=2+eggs',
  'add/row?table=Runs&field.distance=5,2&field.surface=Trail&field.shoes_bought=2026-01-13',
].join('\n');
