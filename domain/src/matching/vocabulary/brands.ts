/** Product names and trade jargon that stand for a kind of product, as `spellings => words`. */
export const PRODUCT_NAMES = `
  timberline, hdz, oakridge, trudefinition, landmark => architectural shingle;
  royal sovereign => three tab shingle;
  timbertex, seal a ridge, ridglass, z ridge, proedge, decoridge, shadow ridge => ridge cap;
  pro start, swiftstart, weatherblocker => starter;
  weatherwatch, weather watch, stormguard, weatherlock, winterguard => ice barrier;
  feltbuster, felt buster, tiger paw, deck armor, proarmor, rhinoroof, rhino roof, roofrunner,
    diamond deck, synthetic felt => synthetic underlayment;
  cobra, ventsure, shinglevent => ridge vent; whirlybird => turbine vent; velux => skylight;
  solatube => sun tunnel; tar paper, felt paper => felt; tyvek, typar, homewrap => house wrap;
  hardieplank, hardie plank, hardi plank => fiber cement lap siding;
  hardie, hardi, james hardie, hardie board, hardy board => fiber cement;
  hardietrim => fiber cement trim; smartside, smart side, lp smartside => engineered wood;
  azek, versatex => pvc; trex, timbertech, fiberon => composite;
  leaffilter, leaf filter, gutter helmet, leaf relief => gutter guard;
  sheetrock, sheet rock => drywall;
  greenboard, green board, purple board => moisture resistant drywall;
  durock, hardiebacker, hardie backer, wonderboard, permabase, densshield,
    goboard => backer board;
  durabond, easy sand, hot mud => quick set compound; fibatape => mesh tape;
  redgard, redguard, hydro ban, aquadefense, kerdi => waterproofing; ditra => uncoupling;
  versabond, ultraflex => thinset; polyblend, keracolor, ultracolor => grout;
  schiene, rondec, schluter strip, schluter edge, schluter trim => edge trim;
  coretec, lifeproof, smartcore => vinyl plank; pergo, revwood => laminate; formica => laminate;
  corian => solid surface; silestone, caesarstone, cambria => quartz;
  kilz, zinsser, bulls eye, cover stain => primer;
  superpaint, promar, regal select, ultra spec => paint;
  frogtape, frog tape, scotchblue, blue tape, painter tape => masking tape; bondo => filler;
  great stuff => foam; liquid nail => adhesive;
  osi quad, alex plus, np1, geocel, vulkem => caulk;
  quikrete, sakrete, redi mix, ready mix concrete => concrete; roundup, round up => herbicide;
  milorganite => fertilizer; poly sand, polysand, gator sand => polymeric sand;
  snap edge => edge restraint; insinkerator => disposer; romex => wire;
  visqueen => plastic sheeting; rockwool, roxul => mineral wool insulation;
  zip tape, vycor, window tape => flashing tape;
  power wash, pressure clean, power washing, powerwashing => pressure wash;
  softwash, softwashing => soft wash; house wash, house washing => exterior house wash;
  sliding glass door, patio slider => sliding patio door; front door => entry door;
  can light, pot light, downlight, wafer light => recessed light; gfci => gfci outlet;
  reflash, re flash => replace flashing; reroof, re roof => replace roof installed;
  rescreen, re screen => replace screen; reglaze window => replace glass;
  resod, re sod => replace sod; repaint, re paint => paint; restain, re stain => stain;
  reseal, re seal => seal; recaulk, re caulk => caulk; restripe, re stripe => stripe;
  trash out, clean out junk => remove junk; deadwood, deadwooding => deadwood prune;
  sand and finish, sand and refinish, sand stain and finish, sand and stain => refinish;
  tape and float, tape and finish, tape and mud, mud and tape, tape and bed, tape mud and sand,
    taping => finish drywall;
  batt => batt insulation`;

/** Manufacturers. Two names with different manufacturers are different products. */
export const MANUFACTURERS = `
  gaf; owens corning, oc; certainteed; iko; tamko; atlas; malarkey; grace; lomanco; oatey;
  alside; ply gem; norandex; andersen, anderson; pella; marvin; milgard; simonton; jeld wen;
  therma tru; masonite; provia; larson; schlage; kwikset; sherwin williams, sherwin;
  benjamin moore, ben moore, bm; behr; valspar; ppg; glidden; dunn edwards; cabot; olympic; twp;
  minwax; sikkens; dap; shaw; mohawk; armstrong; mannington; bruce; daltile; mapei; laticrete;
  schluter; usg; belgard; unilock; pavestone; techo bloc; rain bird; hunter; toro; scotts; lesco;
  moen; delta; kohler; american standard; toto; pfister; rheem; broan; leviton; lutron; ikea;
  kraftmaid; honeywell; liftmaster`;
