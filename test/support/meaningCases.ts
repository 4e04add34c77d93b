/**
 * Model-labelled: each query with the three entries that it should find. They share no word with
 * it. The set was written before the word table was trained, and only the threshold is tuned on it.
 */
export const RELEVANT_ENTRIES_BY_QUERY = {
  'money worries': [
    'The rent is due on Friday and the overdraft is nearly at its limit. I do not know how to cover it.',
    'Another letter from the bank about the credit card debt. Left it unopened on the table.',
    'Added up the bills tonight. We cannot afford the loan repayments on one salary.',
  ],
  'trouble sleeping': [
    'Awake at three again, staring at the ceiling until the alarm rang.',
    'The insomnia is back. Tossed and turned all night and yawned through the morning.',
    'Tried a new pillow and an earlier bedtime, but only dozed for an hour.',
  ],
  'feeling ill': [
    'Fever, a sore throat and a cough. Stayed under the blanket with lemon and honey.',
    'Threw up twice before noon. Stomach cramps and nausea for the rest of the day.',
    'Caught the flu from someone on the bus. Shivering, sneezing, aching all over.',
  ],
  exercise: [
    'Squats, push-ups and twenty minutes on the rowing machine at the gym.',
    'Jogged five kilometres along the canal and stretched afterwards.',
    'Swam forty lengths before breakfast. My shoulder muscles are getting stronger.',
  ],
  'job hunting': [
    'Rewrote my CV and sent off four applications. One recruiter rang back.',
    'The interview lasted an hour. They asked about my last employer and my qualifications.',
    'Saw a vacancy at the council with better wages. They are hiring until March.',
  ],
  gardening: [
    'Sowed carrots and beans, and spread compost over the raised beds.',
    'Pruned the roses and pulled weeds along the fence until dusk.',
    'Mowed the lawn, then planted sixty tulip bulbs beside the shed.',
  ],
  pets: [
    'Took the dog to the vet for his booster. He wagged the whole way home.',
    'The kitten has learned to climb the curtains and purrs when told off.',
    'Cleaned the hamster cage and fed the goldfish.',
  ],
  'argument with my partner': [
    'My wife and I quarrelled about the dishes again, and neither of us apologised.',
    'Shouted at my husband in the car. We bickered all the way and then sulked.',
    'A stupid fight with my girlfriend. She slammed the door and I was still angry at midnight.',
  ],
  grief: [
    'The funeral was short. I wept when they lowered the coffin.',
    'A year since Dad died. I still reach for the phone and then the sadness comes.',
    'Sorting through her clothes, I had to stop for tears. Mourning takes so long.',
  ],
  'holiday abroad': [
    'Booked the flights to Lisbon and renewed my passport.',
    'Our hotel in Rome is full of tourists. Sightseeing all day with a guidebook.',
    'Packed the suitcase for two weeks in Greece. The trip starts at dawn.',
  ],
  'car problems': [
    'The engine would not start, so the garage sent a tow truck.',
    'Flat tyre on the motorway, and the mechanic says the brakes are worn too.',
    'The clutch slips in third gear and a warning light is on the dashboard.',
  ],
  baking: [
    'Kneaded the dough, let it rise, and got a loaf with a proper crust.',
    'Made a sponge cake with too little flour. It sank in the oven.',
    'Two trays of scones and a batch of ginger biscuits for the neighbours.',
  ],
  'bad weather': [
    'Thunder and hail all afternoon. The gutters overflowed.',
    'A gale blew the fence down and the rain has not stopped since Sunday.',
    'Blizzard overnight, with snow drifts up to the window.',
  ],
  'music practice': [
    'Scales and arpeggios on the piano for half an hour.',
    'My fingers hurt from the new guitar chords, but the tune is coming along.',
    'Choir rehearsal ran late. The tenors keep singing flat.',
  ],
  studying: [
    'Revised three chapters of the textbook for the chemistry exam.',
    'In the library until closing, going over lecture notes for my essay.',
    'Memorised fifty verbs and finished the homework for the evening course.',
  ],
  'dental appointment': [
    'Two fillings and a lecture about flossing my teeth.',
    'The wisdom tooth came out this morning. My jaw is still numb.',
    'The orthodontist tightened my braces and checked my gums.',
  ],
  'home repairs': [
    'The plumber fixed the leaking pipe under the kitchen sink.',
    'Replaced three broken roof tiles and patched the plaster in the attic.',
    'Mended the bedroom door with new hinges and a borrowed screwdriver.',
  ],
  loneliness: [
    'Spoke to nobody all weekend. Ate alone again and wished for company.',
    'I feel isolated in this town, with no friends and no one to ring.',
    'The flat is so empty and silent. Solitude has stopped being a treat.',
  ],
  wedding: [
    'The bride arrived late and the groom forgot his vows.',
    'My sister got married in a tiny chapel. I was a bridesmaid.',
    'They are engaged! The ceremony is in June and the honeymoon in Wales.',
  ],
  'new baby': [
    'She gave birth at five in the morning. The midwife was wonderful.',
    'Nappies, bottles and rocking the cradle. He is ten days old.',
    'Thirty weeks pregnant. We put the cot together and bought a pram.',
  ],
  'stress at work': [
    'Three deadlines this week and the boss keeps adding tasks. The pressure is too much.',
    'Left the office at ten again, tense and exhausted from the overtime.',
    'My manager wants the report by Monday. I feel anxious and overwhelmed by the project.',
  ],
  birdwatching: [
    'A heron and two kingfishers on the river, seen through the new binoculars.',
    'The swallows are nesting in the barn, and a wren sang on the gate.',
    'Counted finches, robins and one woodpecker at the feeder.',
  ],
  'day at the seaside': [
    'Built sandcastles on the beach until the tide came in.',
    'Ice cream on the pier, gulls overhead and waves on the shingle.',
    'Drove to the coast and collected shells along the shore of the bay.',
  ],
  'drinking too much': [
    'Dreadful hangover. Six pints of beer and a whisky was a mistake.',
    'Finished the bottle of wine by myself again. I want a month sober.',
    'Vodka, then gin, then I staggered out of the pub.',
  ],
  'losing weight': [
    'Two kilos lighter on the scales. The diet is paying off.',
    'Counting calories and skipping dessert. My waist is slimmer.',
    'The nurse says I am obese and must cut down on fat and sugar.',
  ],
  'moving house': [
    'Packed forty boxes. The removal van comes for the furniture at eight.',
    'Signed the lease and got the keys to the apartment from the landlord.',
    'The estate agent showed us a cottage with three bedrooms. We may relocate in spring.',
  ],
  happiness: [
    'Could not stop smiling all day. Pure joy for no reason.',
    'We laughed until it hurt. I felt cheerful and content the whole evening.',
    'Delighted and grateful. I am so glad to be alive this morning.',
  ],
  'reading books': [
    'Finished the novel at last. The final chapter was worth six hundred pages.',
    'Borrowed a biography and a volume of poems from the library.',
    'Found a paperback by my favourite author, a collection of short stories.',
  ],
  'clothes shopping': [
    'Bought two shirts and a pair of jeans in the sale.',
    'Tried on five dresses at the boutique and left with a scarf.',
    'The store had the wool coat in my size, and a sweater at half price.',
  ],
  commute: [
    'The train was cancelled, so I stood on the platform for forty minutes with the other passengers.',
    'Stuck in rush hour traffic on the ring road again.',
    'Two buses and the subway each way. The fare has gone up as well.',
  ],
  religion: [
    'Went to church for the first time in years. The sermon stayed with me.',
    'I prayed last night, though I am not sure that I believe in God.',
    'Friday at the mosque, then a long talk with the imam about faith.',
  ],
  politics: [
    'Voted early. The election result will be close.',
    'Wrote to our member of parliament about what the government plans for taxes.',
    'Delivered campaign leaflets for the candidate for mayor.',
  ],
  'mountain walk': [
    'Reached the summit at noon after a steep climb along the ridge.',
    'Hiked the trail over two peaks and down into the valley.',
    'Boots, rucksack and a long trek up the hill through scree and heather.',
  ],
  injury: [
    'Sprained my ankle on the stairs. It is swollen and bruised.',
    'Cut my thumb to the bone. Four stitches and a bandage on the wound.',
    'The X-ray shows a fractured wrist, so six weeks in a cast.',
  ],
  'computer trouble': [
    'The laptop crashed during a software update and lost my files.',
    'The printer will not connect, and the keyboard has stopped responding.',
    'Forgot my password, and then the internet router failed.',
  ],
  'eating out': [
    'Dinner at the new Thai restaurant. The waiter recommended the curry.',
    'Lunch in a little cafe with a short menu and a generous chef.',
    'Booked a table at the bistro for supper: steak, salad and dessert.',
  ],
  'watching a film': [
    'Popcorn and a late thriller at the cinema.',
    'Saw an old movie on television. The actors were better than the plot.',
    'A documentary with subtitles, then a comedy by the same director.',
  ],
  relatives: [
    'My aunt and uncle came to stay, with all three cousins.',
    'Rang Grandma, who had news of my nephew and niece.',
    'Sunday with my parents, my brother and his daughters.',
  ],
  'making art': [
    'Sketched the harbour in charcoal, then added a watercolour wash.',
    'Stretched a canvas and started an oil portrait on the easel.',
    'Pottery class: glazed my bowl and began a clay sculpture.',
  ],
  'night sky': [
    'Saw the rings of Saturn through the telescope.',
    'Lay on the grass counting meteors and naming constellations.',
    'A full moon, and more stars than I have seen in years.',
  ],
};

export const NON_WORDS = [
  'asdfgh',
  'blorft',
  'drazzles',
  'flumbing',
  'jjjjj',
  'kwyjibo',
  'plonted',
  'qwrtp zxcvb',
  'snorkly',
  'xqzt',
  'xx',
  'zzzz 12345',
];
