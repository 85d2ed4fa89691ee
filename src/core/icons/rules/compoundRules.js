import { createLetterRule, createRule } from './createRule';

/**
 * Tier 1: words and phrases that contain another icon's keyword ("curling iron", "turkey",
 * "치약"). They precede all other tiers, where that keyword would match first.
 */
export const COMPOUND_RULES = [
  createRule(
    'plug',
    `curling iron, flat iron, flatiron, hair iron, straightening iron, waffle iron,
    soldering iron, toaster, electric blanket, heated blanket, heating pad, heat pad,
    heating mat, curling wand, hair wand, heated throw, heated airer, glue gun, sandwich maker,
    sandwich press, toastie maker, bread maker, panini press, 커피포트, 커피 포트, 온수매트,
    온수 매트, 난방텐트`,
  ),
  createRule(
    'pill',
    `iron tablet, allergy tablet, pressure tablet, heart tablet, thyroid tablet, water tablet,
    morning tablet, fever tablet`,
  ),
  createRule('iron', `iron shirt, iron uniform, 다림질, _다리기`),
  createRule(
    'battery',
    `portable charger, power bank, powerbank, power pack, 휴대용 충전기, 휴대용충전기`,
  ),
  createRule('key', `car key, house key, mailbox key, 카드키, 카드 키`),
  createRule('card', `key card, keycard, 키카드, 키 카드, 도서관 카드, 도서관카드`),
  createRule(
    'garage',
    `garage door, garage remote, garage opener, garage clicker, 차고 문, 차고문`,
  ),
  createRule(
    'gift',
    `birthday card, bday card, gift card, giftcard, christmas card, greeting card, thank you card,
    thank-you card, anniversary card, wedding card, day card, 생일 카드, 생일카드, 꽃다발,
    문화상품권`,
  ),
  createRule('mail', `postcard, post card`),
  createRule('camera', `sd card, memory card, 메모리 카드, 메모리카드, sd카드, sd 카드`),
  createRule(
    'document',
    `report card, presentation, paperwork, 처방전, 통신문, 보험증, 차량등록증, 사업자등록증`,
  ),
  createRule('phone', `sim card, 보조폰`),
  createRule(
    'shield',
    `security cam, cctv, ring cam, nest cam, doorbell, smoke alarm, fire alarm, detector,
    extinguisher, pepper spray, 홈캠, 보안 카메라, 방범 카메라, 경보, 감지기, 소화기`,
  ),
  createRule(
    'pet',
    `pet cam, dog cam, cat flap, dog door, doggy door, doggie door, cat door, pet door, fish tank,
    fish food, bird food, water bowl, poop bag, poo bag, puppy pad, 펫캠, 물고기, 물그릇,
    물 그릇, 배변, 개모차, 개밥, 개 밥`,
  ),
  createRule(
    'baby',
    `car seat, carseat, booster seat, baby bottle, baby monitor, baby gate, stair gate, sippy,
    breast milk, breastmilk, changing bag, 카시트, 물티슈, 빨대컵`,
  ),
  createRule('alarm', `alarm clock, stopwatch, appointment, 알람시계, 알람 시계`),
  createRule(
    'car',
    `get gas, buy gas, gas station, gas tank, gas up, pump gas, fill gas, fill up gas, car door,
    car wash, carwash, dashcam, dash cam, headlight, plug in car, plug in the car, unplug car,
    unplug the car, charge ev_, plug in ev, ev charg, defrost car, defrost the car, de-ice,
    deicer, 차 문, 차문, 하이패스`,
  ),
  createRule(
    'bottle',
    `water bottle, waterbottle, bottled water, bottle of water, drinking water, drink water,
    bring water, take water, grab water, pack water, water flask, water jug`,
  ),
  createRule(
    'plant',
    `watering, water the garden, water garden, water the lawn, water lawn, water the grass,
    water the tomato, water tomato`,
  ),
  createRule('thermometer', `thermostat, thermostadt, water heater, hot water`),
  createRule(
    'cart',
    `shopping list, grocery list, toilet paper, toilet roll, loo roll, paper towel, kitchen roll,
    장보기, 장 보기`,
  ),
  createRule(
    'bag',
    `gym bag, shopping bag, grocery bag, reusable bag, book bag, bookbag, 장바구니, 운동 가방,
    운동가방, 서류가방, 서류 가방`,
  ),
  createRule(
    'wallet',
    `checkbook, chequebook, cheque book, pocketbook, 지갑, 가스비, 가스요금, 가스 요금, 수도요금,
    수도 요금`,
  ),
  createRule('pen', `apple pencil, highlighter, 물감, 문구, 문방구, 파스텔, 크레파스`),
  createRule(
    'flame',
    `lighter, pilot light, tea light, tealight, gas fire, 가스불, 가스 불, 촛불, 모기향,
    레인지 불, 렌지 불, 인덕션 불, 버너 불, 향불`,
  ),
  createRule('bulb', `방 불, 방불, 실 불, 불 끄, 불끄`),
  createRule(
    'food',
    `turkey, hot dog, hotdog, watermelon, eggplant, cupcake, cashew, 불고기, 나물, 약과, 문어,
    과일청, 돈까스, 돈가스, 파스타`,
  ),
  createRule('shirt', `cardigan, cashmere`),
  createRule('ticket', `vegas, flight, boarding pass, 여행 티켓`),
  createRule('toothbrush', `mouthwash, mouth wash, wash bag, washbag, toiletr, 치약`),
  createRule(
    'cosmetics',
    `sanitizer, sanitiser, nail file, mask pack, sheet mask, hair tie, 마스크팩, 마스크 팩,
    마스카라, 염색약, 물파스`,
  ),
  createRule('glasses', `물안경, 안경`),
  createRule('shoe', `running shoe, 운동화, 구두약`),
  createRule('music', `microphone, saxophone, xylophone, sheet music, piano book`),
  createRule('sport', `skateboard, jump rope, 물놀이, 스케이트보드`),
  createRule('heart', `물리치료, 병문안, 문병, 혈압계, 혈당계`),
  createRule('tool', `allen key, hex key, tape measure, measuring tape, duct tape`),
  createRule(
    'hairDryer',
    `hair dry, hairdry, hair drier, hairdrier, hair-dry, blow dry, blowdry, blow-dry, 드라이기,
    드라이어`,
  ),
  createRule(
    'trash',
    `food waste, food scrap, garden waste, cardboard, 음식물, 음쓰, 쓰레기, 버리기, 배출`,
  ),
  createRule('fridge', `냉장고, 냉동실, 냉동고, 냉장실`),
  createRule(
    'window',
    `skylight, close shades, the shades, shades down, lower shades, window shade, 창문, 방범창`,
  ),

  // No icon depicts these, so the letter replaces a wrong match such as "pill" or "key".
  createLetterRule(`pillow, keyboard, keypad, keynote, wheels, 낮잠 이불, 낮잠이불`),
];
