import { createLetterRule, createRule } from './createRule';

/**
 * Tier 4: generic nouns, which a specific object overrides ("trash bag", "냉장고 문"). They
 * precede places and verbs, so "현관 불" is a bulb and "garage key" is a key.
 */
export const GENERIC_RULES = [
  // These contain "key", " id", "pill", "light", "gas", "book", "약" or "불".
  createRule('sport', `hockey`),
  createRule('ticket', `booking, reservation, 예약`),
  createRule('alarm', `약속`),
  createRule('laundry', `이불 널, 이불 빨, 이불 털`),
  createLetterRule(`monkey, donkey, whiskey, mickey, spill, caterpillar, delight, slight, daylight, gasket,
    facebook, _idea, 이불, 불편, 불참, 불량, 불교, 불경, 요약, 절약, 청약, 해약, 약간, 약도_,
    약관`),
  createRule('wallet', `환불, 지불`),
  createRule('car', `gasoline`),
  createRule('key', `key`),
  createRule('card', `_id`),
  createRule('pill', `pill, 약`),
  createRule('flame', `gas`),
  createRule('bulb', `light, ligth, 불, 라이트`),
  createRule('baby', `baby, infant, toddler, 아기, 애기, 유아`),
  createRule(
    'coffee',
    `coffee, cofee, coffe, espresso, keurig, latte, cappuccino, americano, cold brew, starbucks,
    mug, tea bag, teabag, green tea, matcha, keep cup, keepcup, 커피, 아메리카노, 라떼, 스타벅스,
    머그, 녹차, 홍차, 티백, ☕, 🍵`,
  ),
  createRule(
    'bottle',
    `bottle, botle, tumbler, thermos, flask, nalgene, stanley, yeti, owala, shake, drink, juice,
    smoothie, gatorade, wine, 텀블러, 텀블로, 물병, 물통, 보온병, 생수, 보틀, 음료, 주스, 쉐이크,
    쉐이커, 보리차, 마실 물, 얼음물, 와인, 🥤, 🧃, 🍷`,
  ),
  createRule(
    'food',
    `food, lunch, snack, sandwich, breakfast, dinner, meal, leftover, fruit, apple, banana, salad,
    soup, bread, milk, eggs, yogurt, yoghurt, granola, cereal, protein bar, energy bar, cookie,
    biscuit, cake, candy, chocolate, bagel, baguette, bento, tupperware, chicken, pizza, cheese,
    picnic, meat, nuts, almond, crisps, chips, crackers, muffin, donut, doughnut, brownie,
    oatmeal, porridge, pasta, noodle, burrito, grapes, berries, oranges, veggie, vegetable,
    sweets, cutlery, utensil, chopstick, spoon, _oats, dessert, potluck, 도시락, 간식, 음식,
    반찬, 밥, 점심, 식사, 아침 먹, 아침먹, 과일, 사과, 바나나, 샌드위치, 샐러드, 빵, 우유, 두유,
    계란, 달걀, 고구마, 요거트, 과자, 사탕, 초콜릿, 쿠키, 케이크, 김치, 떡, 라면, 닭가슴살, 수저,
    식판, 고기, 견과, 귤, 채소, 야채, 토마토, 시리얼, 젤리, 요구르트, 젓가락, 숟가락, 에너지바,
    프로틴바, 디저트, 식재료, 🍎, 🍱, 🥪, 🍌, 🍞, 🥗, 🍙, 🥛, 🎂`,
  ),
  createRule(
    'book',
    `book, kindle, e-reader, ereader, novel, bible, diary, journal, planner, notepad, notes,
    magazine, newspaper, dictionary, comic, hymnal, 도서_, 교과서, 교재, 참고서, 문제집, 단어장,
    알림장, 일기, 노트, 다이어리, 플래너, 수첩, 성경, 신문, 잡지, 독서, 이북, 킨들, 스케치북,
    공책, 가계부, 성가집, 찬송가, 소설, 만화, 📚, 📖, 📓, 📕`,
  ),
  createRule(
    'bag',
    `bag, backpack, back pack, rucksack, knapsack, briefcase, suitcase, luggage, tote, satchel,
    duffel, duffle, holdall, pouch, carry-on, carry on, fanny pack, pack for, packing, clutch,
    가방, 백팩, 배낭, 베낭, 에코백, 핸드백, 쇼핑백, 크로스백, 토트백, 숄더백, 보냉백, 캐리어,
    파우치, 준비물, 소지품, 짐 챙, 짐 싸, 짐싸, 힙색, 🎒, 👜, 💼, 🧳`,
  ),

  // These contain "door", "gate" or "문".
  createRule('door', `방문 닫, 방문닫, 방문 잠, 방문 열, 안방문`),
  createRule('cart', `주문`),
  createRule('phone', `문자, 문의`),
  createLetterRule(`outdoor, indoor, navigate, tailgate, _방문, 질문, 문제, 문화, 전문, 지문, 조문, 한문, 영문,
    문법`),
  createRule('door', `door, deadbolt, dead bolt, gate, latch, chain on, 문, 도어, 걸쇠, 🚪`),
  createRule('water', `water, 💧, 💦`),
];
