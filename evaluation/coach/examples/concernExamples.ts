/** Model-written training messages for each topic, separated by "|" or a line break. */
export const CONCERN_EXAMPLES = {
  acne_scars: `my cheeks have dents left from teenage spots | can pitted skin ever be smooth again | is laser worth it for scarring
    little holes in my face where pimples were | what flattens old pock marks | will these craters fill in over time
    does microneedling fix rolling scars | acne wrecked my skin years ago and it is still indented`,
  acne_treatment: `i keep getting pimples on my chin | what actually works on breakouts | why am i still breaking out at 28
    big date tomorrow and a spot just appeared | my forehead is covered in whiteheads | can dirty pillowcases cause pimples
    jawline spots that keep coming | does testosterone make you break out | best thing to put on a red pimple
    how do i get clear skin | my hair gel seems to give me spots | is acne genetic`,
  blackheads_pores: `black dots all over my nose | my pores look huge up close | do nose strips work | how to unclog my nose
    white gunk comes out when i press my nose | can you shrink large pores | does steam open pores | clogged skin on my chin and nose`,
  body_acne: `spots all over my back | pimples on my shoulders from my rucksack | embarrassed to take my shirt off because of breakouts
    which body wash clears bacne | i get pimples on my bum | breaking out on my chest and upper arms | how do i reach my back to treat spots`,
  pimple_popping: `is it ok to squeeze a whitehead | i popped a spot and now it looks worse | do those pimple stickers work | i cant stop picking at my face
    how do i drain a pimple safely | spot with a white head on it, leave it or not | sore bump under the skin with no head yet`,
  purging: `started a new treatment and im breaking out more | is it meant to get worse before it gets better | two weeks into the routine and more spots than ever
    how do i tell a purge from a breakout | my skin was better before i began all this | how long does the initial flare last | new product brought up loads of pimples, do i quit`,
  prescription_treatment: `should i go on accutane | my doctor gave me tablets for my skin | is it time to see a specialist | what can a gp prescribe for spots
    side effects of isotretinoin | how long do i stay on doxycycline | what should i ask the dermatologist | can i use steroid cream on my face`,
  dark_spots: `pimples leave brown marks on me | how to even out my skin tone | dark patches on my forehead | sun spots on my cheeks
    my neck is darker where i had bumps | what fades hyperpigmentation | red marks stay for months after a spot | skin around my mouth is darker than the rest`,
  dryness: `my face feels tight after washing | skin is flaking off my cheeks | cold weather destroys my skin | so dry it cracks when i smile
    my hands are rough and cracked from work | still dry even after cream | ashy legs and elbows | what should change in winter | why does my skin feel tight`,
  dullness: `i always look tired and grey | how do i get a healthy glow | my complexion looks flat and lifeless | people keep asking if im ill
    want my face to look fresher | what brightens skin | i look washed out on video calls`,
  oiliness: `my forehead is shiny by lunch | face is a grease pit | how do i make less oil | could fry an egg on my t zone | glasses slide down my greasy nose
    i wake up with an oily face | what keeps skin matte all day | does washing more stop the grease`,
  redness: `my cheeks are always red | i flush really easily | red around my nose all the time | face goes like a tomato after a beer
    could this be rosacea | tiny red veins on my nose | how to calm a ruddy complexion | blotchy pink face`,
  texture: `my skin feels like sandpaper | tiny skin coloured bumps on my forehead | how do i get smoother skin | chicken skin on my arms
    face looks bumpy in side light | little hard white bumps near my eyes | uneven surface on my cheeks | goosebump like spots on my thighs`,
  wrinkles: `lines are showing on my forehead | how do i stop looking older | when should i start anti ageing | deep crease between my eyebrows
    turning 40 and my face is sagging | is botox the only option | how to keep skin young | smile lines getting deeper`,
  eye_area: `i have bags under my eyes | dark circles make me look exhausted | is eye cream worth it | eyes are puffy every morning
    purple shadows beneath my eyes | i look like a panda | hollow under eyes | does caffeine serum help tired eyes`,
  lips: `my lips are always cracked | which lip balm is best | peeling lips in winter | corners of my mouth split | can you get hooked on chapstick | do lips need sun protection`,
  flaking_conditions: `flakes in my eyebrows | greasy scales at the sides of my nose | i have eczema on my face | dandruff all over my shoulders
    what helps psoriasis | itchy scaly patches behind my ears | is this seborrheic dermatitis | itchy flaky scalp`,
  irritation: `everything i put on stings | new cream made my face burn | i think i damaged my skin barrier | my skin reacts to everything
    is tingling a sign it works | face is sore and itchy from a product | overdid it and my face is raw | how do i test a product first | what should sensitive skin avoid`,
  shaving_technique: `how do i shave properly | with or against the grain | electric or blade | how often do i swap my razor | shave before or after showering
    i always nick my chin | do i need aftershave | is foam or gel better | is shaving daily bad | how do i get a closer shave`,
  razor_bumps: `bumps on my neck after shaving | hairs keep growing into my skin | curly beard hair gives me ingrowns | how do i get a trapped hair out
    barber leaves me with bumps | little spots come up two days after i shave | which razor stops ingrown hairs`,
  razor_burn: `my neck is on fire after a shave | red and sore every time i shave | how to soothe shaving rash | face stings for hours after the razor
    shaving leaves my skin irritated | how long does razor burn last`,
  beard_care: `my beard is so itchy | do i need beard oil | flakes falling out of my beard | how do i moisturise under facial hair | beard feels wiry
    can i shampoo my beard | my beard is patchy | growing stubble out and it is scratchy | spots under my moustache`,
  bald_scalp: `just shaved my head, what now | my bald head is shiny | do i put sunscreen on my scalp | what do bald guys wash their head with
    dry skin on my dome | thinning on top and it burns in the sun | bumps after shaving my head`,
  sunburn: `got burnt at the beach | my nose is peeling after a day in the sun | what soothes sunburn | bright red shoulders from yesterday outside
    caught the sun badly on holiday | how long until a burn fades | is aftersun any use`,
  results_timeline: `how long until i see a difference | three weeks and nothing has changed | when does this start working | how long should i give a product
    is it too early to give up | when will my skin clear up | how many weeks does it take | been consistent and see no improvement yet`,
};
