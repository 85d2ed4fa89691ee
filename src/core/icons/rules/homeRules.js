import { createRule } from './createRule';

/**
 * Tier 3: fixtures, appliances and chores. They follow the portable objects ("TV remote
 * batteries") and precede the generic nouns ("fridge door", "trash bag").
 */
export const HOME_RULES = [
  createRule(
    'fridge',
    `fridge, frige, refrigerat, refridgerat, freezer, defrost, ice maker, 냉장, 냉동, 김냉, 해동,
    🧊`,
  ),
  createRule(
    'trash',
    `trash, garbage, rubbish, recycl, recyl, compost, dustbin, wheelie, bins, bin out, bin day,
    bin night, bin bag, the bin, waste, dumpster, throw out, throw away, 쓰래기, 분리수거,
    분리 수거, 재활용, 종량제, 휴지통, 일쓰, 폐기물, 폐지, 페트병, 수거, 🗑, ♻, 🚮`,
  ),
  createRule(
    'vacuum',
    `vacuum, vaccum, vacum, vaccuum, hoover, roomba, roborock, robovac, robot vac, 청소기, 로보락,
    로청, 물걸레, 🧹`,
  ),
  createRule(
    'snowflake',
    `aircon, air con, air-con, a/c, a.c., ac off, ac unit, window ac, central air, cooling,
    mini split, swamp cooler, 에어컨, 에어콘, 애어컨, 에어 컨, 냉방, 냉풍기, ❄, 🥶`,
  ),
  createRule(
    'fan',
    `fans, _fan, fan off, fan on, extractor, exhaust, purifier, dehumidifier, ventilat,
    range hood, cooker hood, air filter, 선풍기, 환풍기, 환기팬, 손풍기, 서큘레이터, 써큘레이터,
    청정기, 공청기, 제습기, 실링팬, 후드, 전열교환기, 🪭`,
  ),
  createRule(
    'thermometer',
    `thermometer, heater, heating, heat off, heat down, heat pump, the heat, off heat, down heat,
    radiator, boiler, furnace, temperature, hvac, immersion, geyser, nest to, nest away,
    set nest, ecobee, heat on, heat to, towel rail, towel warmer, 보일러, 난방, 히터, 온도, 온수,
    난로, 온풍기, 라디에이터, 체온, 외출모드, 외출 모드, 🌡`,
  ),
  createRule(
    'pot',
    `cooker pot, slow cook, slowcook, rice cook, pressure cook, crockpot, crock pot, crock-pot,
    instant pot, instapot, saucepan, frying pan, skillet, casserole, 밥솥, 밥통, 압력솥, 냄비,
    찌개, 프라이팬, 후라이팬, 뚝배기, 곰국, 국 끓, 국 데, 🍲, 🍳, 🥘`,
  ),
  createRule(
    'flame',
    `stove, oven, burner, cooktop, cooker, induction, hobs, hob off, the hob, gas hob, candle,
    incense, fireplace, fire pit, grill, bbq, barbecue, barbeque, propane, hot plate, hotplate,
    the range, range off, matches, 가스, 까스, 인덕션, 하이라이트, 전기레인지, 전기렌지,
    전기 레인지, 오븐, 버너, 쿡탑, 화구, 향초, 양초, 캔들, 인센스, 라이터, 향 끄, 연탄, 🔥, 🕯`,
  ),
  createRule(
    'iron',
    `ironing, iron off, the iron, unplug iron, iron unplug, steam iron, clothes iron, steamer,
    다리미, 스티머`,
  ),
  createRule(
    'plug',
    `straightener, straightner, straighten, curler, curling, hair tong, ghd, airwrap, hot roller,
    kettle, microwave, fryer, blender, humidifier, diffuser, wax warmer, appliance, power strip,
    powerstrip, power bar, power board, surge protector, extension lead, outlet, socket, breaker,
    고데기, 고대기, 매직기, 에어랩, 멀티탭, 멀티 탭, 멀티텝, 콘센트, 컨센트, 장판, 전기매트,
    전기 매트, 전기요_, 전기담요, 전기 담요, 전기방석, 전기 방석, 온열, 탄소매트, 토스터,
    토스트기, 전기포트, 전기 포트, 주전자, 전자레인지, 전자렌지, 프라이어, 후라이어, 믹서,
    가습기, 차단기, 두꺼비집, 찜질기, 안마의자, 비데, 가전`,
  ),
  createRule(
    'bulb',
    `lights, lamp, bulb, light off, light on, _light, flashlight, nightlight, torch, lantern,
    chandelier, led strip, lites, ligts, 전등, 조명, 형광등, 전구, 소등, 스탠드, 무드등, 수면등,
    취침등, 센서등, 거실등, 현관등, 주방등, 욕실등, 간접등, 실내등, 램프, 랜턴, 후레쉬, 플래시,
    전깃불, 전기불, _등 끄, 방등, 장실등, 식탁등, 복도등, 식물등, 외등, 독서등, 베란다등,
    거실 등, 현관 등, 주방 등, 화장실 등, 실 등, 💡, 🔦`,
  ),
  createRule(
    'window',
    `window, windw, curtain, blinds, shutter, drapes, velux, 커튼, 커텐, 블라인드, 방충망, 샷시,
    샤시, 새시, 환기, 베란다 창, 베란다창, 거실 창, 창 닫, 방 창, 방창, 창 잠, 이중창, 부엌 창,
    부엌창, 실 창, 🪟`,
  ),
  createRule(
    'tv',
    `tv, t.v, television, telly, xbox, playstation, ps4, ps5, nintendo, console, projector,
    netflix, 티비, 티브이, 텔레비, 테레비, 셋톱, 셋탑, 게임기, 닌텐도, 플스, 프로젝터, 📺, 🎮`,
  ),
  createRule(
    'laundry',
    `laundr, landry, washing machine, washer, dryer, drier, tumble dry, dry clean, dryclean,
    dry-clean, clothesline, clothes line, detergent, wash on, wash in, load of wash, 빨래, 세탁,
    건조기, 건조대, 드라이클리닝, 드라이 맡, 스타일러, 세척기, 식세기, 세제, 유연제, 🧺`,
  ),

  // After `iron` and `laundry`, so that "clothes in the dryer" is laundry.
  createRule('shirt', `clothes, 옷`),
  createRule(
    'water',
    `faucet, taps, tap off, sink, shower, bathtub, bath tub, hot tub, stopcock, sprinkler,
    hosepipe, _hose, hose off, dishes, washing up, toilet, bath run, drain, leak, sump,
    irrigation, 수도, 수전, 싱크대, 씽크대, 샤워, 욕조, 세면대, 변기, 설거지, 설겆이, 정수기,
    누수, 동파, 배수구, 🚰, 🚿, 🛁, 🚽`,
  ),
  createRule(
    'plant',
    `plant, flower, succulent, cactus, cacti, orchid, herbs, basil, seedling, monstera, bonsai,
    fern, greenhouse, roses, hanging basket, lawn, ficus, pothos, 화분, 식물, 화초, 다육, 선인장,
    텃밭, 난초, 몬스테라, 화단, 꽃, 물주기, 물 주기, 물 줬, 상추, 스투키, 분갈이, 바질, 로즈마리,
    나무 물, 🪴, 🌱, 🌿, 🌵, 🌷, 🌸, 🌻`,
  ),
];
