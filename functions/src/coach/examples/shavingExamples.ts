export const SHAVING_EXAMPLES = {
  shaving_technique: `
    how do i shave properly | with or against the grain | electric or blade
    how often do i swap my razor | shave before or after showering | i always nick my chin
    is foam or gel better | is shaving daily bad | how do i get a closer shave
    first time shaving, talk me through it | is a safety razor worth it | do more blades help
    does shaving make it grow faster | how do i shave over spots | can i shave with just soap
    is pre shave oil needed | how to get rid of five o clock shadow | how do i clean my razor
    shaving my chest | wet or dry shave | how do i stop missing bits under my jaw when shaving
    are 5 blade razors a con | cartridge vs double edge | should i shave up or down on my neck
    hot or cold water for shaving | how long does a razor blade last | best way to shave with acne
    how do i shave around pimples | my razor tugs and pulls | trimmer or razor for a clean look
    morning or night shave | how to map hair growth | is a shaving brush worth it
    can i use conditioner to shave | how do i shave my adams apple
    thick stubble blunts every blade | which shaving soap is least drying
    should i exfoliate before a shave | do i shave every day or every other
    why do i still have a shadow right after shaving | is it bad to shave with no cream
    thinking of switching to electric, pros and cons | how often do i change the cartridge
    are 5 blades better than 1 | foil or rotary shaver | keep nicking my adams apple
    is dry shaving bad | is it better to shave before or after a shower
    16 and never shaved, how do i do it | menthol shave gel makes my eyes water
    nicked myself shaving, bled for a sec then stopped. how to avoid
    had this mole forever and its never changed, can i shave around it
    i cut myself every time i shave my chin | how do i get a decent lather
    i always miss patches under my jaw | is shaving every day bad
    how do i keep blades sharp longer | can i shave with conditioner
    still see stubble right after shaving | do i need pre shave oil | how do i stop a nick bleeding
    wet shave or electric`,
  razor_bumps: `
    bumps on my neck after shaving | hairs keep growing into my skin
    curly beard hair gives me ingrowns | how do i get a trapped hair out
    barber leaves me with bumps | little spots come up two days after i shave
    which razor stops ingrown hairs | ingrowns all along my jaw | hair stuck under the skin
    shaving gives me whiteheads | should i tweeze an ingrown | job makes me shave and i get bumps
    bumps at the back of my head after a fade | does tend skin work | will laser stop ingrowns
    black guy, neck gets covered in bumps whenever i use a blade
    theres a hair stuck under the skin on my jaw
    get these painful little bumps on my throat from shaving | how do black men avoid shave bumps
    hairs grow inwards on my neck | how to free an ingrown | lumps with a hair inside
    ingrown hairs in my beard | coarse curly hair and bumps under my chin
    ingrowns after manscaping | what clears shaving bumps fast | does waxing cause fewer ingrowns
    army makes me shave daily and my neck is a bumpy mess
    army makes me shave daily and my neck is a minefield of bumps | does tend skin work for pfb
    hair curling back under the skin on my jaw
    curly hair, and every shave gives me lumps under the chin | bumps on the nape after every fade
    stiff collar gives me neck bumps | throat area gets bumpy after i shave
    hairs get stuck under the skin on my throat | little hard bumps along my jaw two days post shave
    black guy, every razor tears my neck into bumps | is a depilatory better for bumps
    how do i free a buried hair | pimples only where i shave`,
  razor_burn: `
    my neck is on fire after a shave | red and sore every time i shave | how to soothe shaving rash
    face stings for hours after the razor | shaving leaves my skin irritated
    how long does razor burn last | neck is red raw after shaving | itchy rash after i shave
    how to stop the sting after shaving | red dots on my neck from the razor
    electric shaver irritates my neck | sensitive skin hates shaving
    neck looks like raw meat after shaving | why does my face burn after i shave
    is aftershave actually needed | which aftershave wont sting | balm or splash after shaving
    what goes on my face post shave | why does aftershave burn | skin hates me every time i shave
    does alum help irritation | blotchy neck after the razor | aftershave for sensitive skin
    face is red and angry for hours after a shave
    red and stingy for hours post shave, how do i calm it | how long does shaving rash take to go
    neck is on fire after shaving | collar rubs my freshly shaved neck and it gets angry
    face stings like hell when i finish shaving
    neck looks like raw meat every morning after the razor | what do i put on after a shave
    red dots and itch the day after shaving | does witch hazel work as aftershave
    skin is tender and blotchy from my trimmer`,
  beard_care: `
    my beard is so itchy | do i need beard oil | flakes falling out of my beard
    how do i moisturise under facial hair | beard feels wiry | can i shampoo my beard
    my beard is patchy | growing stubble out and it is scratchy | spots under my moustache
    itch while growing it out | beard dandruff on my shirt | how to soften a beard | oil or balm
    how often to wash a beard | does minoxidil grow a beard | how do i get products under my beard
    can i use face wash on my beard | should i brush my beard | girlfriend says my stubble is rough
    skin underneath the beard is dry as hell and snowing on my shirt
    two weeks into growing it out and the itch is unreal | beard smells and feels like straw
    any point in beard conditioner | how do i care for the skin below my beard
    do i moisturise with a beard | what does beard oil actually do | beard is dry and brittle
    how to keep a beard clean | skincare with a full beard | does trimming help it grow
    can i use hair conditioner on my beard | moustache area is flaky
    my beard hides a load of dead skin, gross. fix? | is it ok to never wash a beard
    facial hair grows in thin on the cheeks, can anything help
    how do i get cream down to the skin through a thick beard | is beard oil snake oil
    can i use head shampoo on my beard | beard is growing fast and the skin under is dry
    whiskers feel like wire | how do i stop my beard smelling | is a boar brush useful
    skin under my moustache is sore and red | two weeks of growth and i want to claw my face off
    should i condition facial hair`,
  bald_scalp: `
    just shaved my head, what now | my bald head is shiny | do i put sunscreen on my scalp
    what do bald guys wash their head with | dry skin on my dome
    thinning on top and it burns in the sun | bumps after shaving my head
    how do i look after a shaved head | flaky after i buzzed my hair off
    do i still need shampoo with no hair | moisturiser for my head | spots on my scalp
    going bald, how do i protect the top | razor on my head every other day
    bicd my head last week and its flaky and shiny
    hairs gone on top, do i just treat it like forehead now
    shaved head guy here, what do i put on it | does a bald head need moisturiser
    is my scalp like the rest of my skin | do i use face wash on my bald head
    how to make my head less shiny | sun protection for a receding hairline
    oily scalp with no hair | can retinol go on my scalp | newly bald, what routine
    started shaving my head, do i need special products
    my dome is so shiny you can see yourself in it | can face moisturizer go on my head too, no hair
    hair thinning on top and the crown keeps catching the sun
    spots on my scalp since i started buzzing it
    just shaved my head for the first time, how do i look after it | do bald guys still need shampoo
    went full chrome dome, what now | top of my head gets flaky now that theres no hair
    what do i wash a shaved skull with | head is paler than my face after shaving it all off
    my crown is getting sparse, should i be putting anything on it`,
};
