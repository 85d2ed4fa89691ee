import { createLetterRule, createRule } from './createRule';

/**
 * Tier 5: places, activities and verbs, which decide only when the name has no object
 * ("Garage", but not "garage light"). They precede the short words, which match less reliably.
 */
export const CONTEXT_RULES = [
  createRule('garage', `garage, carport, 차고, 셔터`),
  createRule(
    'car',
    `the car, my car, lock car, move car, charge car, start car, car lock, car alarm, car charg,
    parking, vehicle, truck, tesla, petrol, diesel, fuel, tyre, tire pressure, tires, oil change,
    sunroof, back seat, 사이드 브레이크, 사이드브레이크, 블박,
    windshield, windscreen, ice scraper, handbrake, uber, taxi, 자동차, 차량, 주차, 세차, 주유,
    전기차, 시동, 타이어, 블랙박스, 엔진오일, 택시, 기름 넣, 차 빼, 차 잠, 차 충전, 🚗, 🚙, 🚘,
    ⛽, 🅿`,
  ),
  createRule(
    'shield',
    `alarm, security, burglar, simplisafe, adt, sensor, arm the system, arm the house, arm system,
    armed, 보안, 방범, 경비, 세콤, 캡스, 금고, 호신, 🚨, 🛡`,
  ),
  createRule('tv', `remote, 리모컨, 리모콘`),
  createRule('alarm', `timer, wake up, appointment, appt, 알람, 타이머, 기상, ⏰, ⏲`),
  createRule('gift', `balloon`),
  createRule(
    'sport',
    `gym, workout, work out, exercise, fitness, sport, yoga, pilates, swim, tennis, golf, soccer,
    ball, racket, racquet, rugby, cricket, badminton, karate, climbing, dumbbell, weights,
    shin guard, shin pad, pe kit, p.e., resistance band, foam roller, stretch, lacrosse, judo,
    taekwondo, boxing, skates, skis, snowboard, frisbee, 운동, 헬스, 요가, 필라테스, 수영,
    테니스, 골프, 축구, 농구, 야구, 배구, 탁구, 배드민턴, 라켓, 줄넘기, 태권도, 등산, 덤벨, 아령,
    스트레칭, 보호대, 폼롤러, 발레, 검도, 러닝, 클라이밍, 복싱, 볼링, 글러브, 🏋, 💪, ⚽, 🏀, 🎾,
    ⚾, 🧘, 🏊, ⛳`,
  ),
  createRule('music', `choir, orchestra, band practice, 기타, 합창`),
  createRule(
    'cart',
    `grocer, shopping, supermarket, costco, walmart, tesco, aldi, trolley, buy_, 쇼핑, 시장,
    다이소, 편의점, 구매, 사오기, _사기, 카트, 코스트코, 홈플러스, 올리브영, 🛒, 🛍`,
  ),
  createRule(
    'pet',
    `feed, fish, treats, collar, harness, crate, cage, coop, walkies, flea, walk the, groomer,
    산책, 먹이, 모래, 펫, 캣`,
  ),
  createRule('book', `library, reading, study, 도서, 공부`),
  createRule(
    'heart',
    `doctor, dentist, hospital, clinic, blood, glucose, kiss, love, 병원, 치과, 진료, 검진, 혈압,
    혈당, 뽀뽀, 사랑, ❤, ♥, 💕, 💖`,
  ),
  createRule('baby', `daycare, day care, nursery, 어린이집, 유치원, 등원, 육아, 하원`),
  createRule('gift', `birthday, bday, anniversary, 생일, 생신, 기념일`),
  createRule('phone', `call_, text_, galaxy, samsung, 전화, 폰, 카톡, 연락, 통화, 갤럭시`),
  createRule(
    'wallet',
    `pay_, bills, mortgage, taxes, 납부, 요금, 관리비, 월세, 공과금, 학원비, 송금, 이체, 입금,
    경조사, 급식비, 교통비, 차비, 세금, 은행, 전기세`,
  ),
  createRule('package', `return, boxes, ship_, courier, 박스, 상자, 당근, 교환`),
  createRule('document', `print, visa, cv, paper, the lease, sign lease, signed, 제출, 비자, 결재`),
  createRule('battery', `charge, charging, 충전`),
  createRule('ticket', `qr, concert, cinema, 바코드, 공연, 콘서트, 영화, 기차`),
  createRule('plug', `plug, power, electric, switches, 플러그, 전원, 전기, 코드, 공유기`),
  createRule('laundry', `washing`),
  createRule('vacuum', `clean, sweep, 청소`),
  createRule('flame', `밸브, 벨브, 레인지, 렌지`),

  // These contain "lock".
  createRule('alarm', `clock`),
  createLetterRule(`block`),
  createRule('door', `lock, bolt, 현관, 잠금, 잠갔, 잠궜, 🔒, 🔐`),
  createRule('laptop', `엘지 그램, 엘지그램, lg 그램, lg그램, 서피스, 마우스`),
  createRule('plant', `garden, 정원`),
];
