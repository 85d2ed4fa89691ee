import { createLetterRule, createRule } from './createRule';

/**
 * Tier 6: words so short that they also occur inside unrelated words. Each group lists those
 * longer words first, under a related icon or the letter, and then the short words.
 */
export const SHORT_WORD_RULES = [
  // "책", "물", "돈", "마트", "펜", "키"
  createLetterRule(
    `책상, 책임, 정책, 대책, 물건, 물품, 물어, 물리, 건물, 사물, 보물, 분실물, 펜션, 스마트`,
  ),
  createRule('book', `책`),
  createRule('bottle', `물 챙, 물챙, 물 마시, 물마시, 물 한`),
  createRule('water', `물`),
  createRule('wallet', `돈`),
  createRule('cart', `마트`),
  createRule('pen', `펜`),
  createLetterRule(`키보드, 키트, 키친, 키위, 키즈, 키우, 키오스크, 키기, 키고, 키워, 키스, 키패드, 스키, 시키,
    지키, 나이키, 키티, 미키`),
  createRule('key', `키`),
  createRule('door', `잠그, 잠구`),

  // "cat", "pet", "vet", "fan", "iron", "tap"
  createRule('ticket', `vacation`),
  createRule('tool', `tape`),
  createRule('pen', `staple`),
  createLetterRule(`cati, cate, catc, cata, scat, carpet, puppet, compet, peti, pete, petal, duvet, velvet, fanc,
    fant, tiffan, environ, tapas`),
  createRule('pet', `cat, pet, vet`),
  createRule('fan', `fan`),
  createRule('iron', `iron`),
  createRule('water', `tap`),

  // "car", "hat", "cap", "hob", "heat", "fire", "hose", "safe", "tool"
  createRule('food', `carrot, wheat`),
  createLetterRule(`care, carr, carto, cari, carl, caro, carb, carn, carv, cara, scar, that, what, chat, hatc,
    hate, hatt, cape, capi, caps, capt, capa, recap, hobb, theat, cheat, heath, firew, those,
    whose, chose, safet, safel, stool`),
  createRule('cart', `cart`),
  createRule('car', `car`),
  createRule('hat', `hat, cap`),
  createRule('flame', `hob, fire`),
  createRule('thermometer', `heat`),
  createRule('water', `hose`),
  createRule('shield', `safe`),
  createRule('tool', `tool`),

  // "pen", "ring", "pot", "tea", "post", "form", "file", "suit", "dress", "cell"
  createLetterRule(`open, pend, penn, pensi, pense, peng, penc, happen, sharpen, bring, pring, tring, ering,
    aring, oring, uring, iring, ring_, spot, pota, pott, team, teac, stea, tear, poste, postp,
    postu, post-it, post it, perform, platform, inform, forma, profile, address, dresse, dressi,
    cancell, cellar, excell, miscell`),
  createRule('pen', `pen`),
  createRule('ring', `ring`),
  createRule('coffee', `tea`),
  createRule('pot', `pot`),
  createRule('mail', `post`),
  createRule('document', `form, file`),
  createRule('shirt', `suit, dress, belt`),
  createRule('phone', `cell`),

  // "bin", "bib", "tie", "lead", "rent"
  createLetterRule(`cabin, robin, bing, bine, bino, bina, bind, tier, ties, tied, tien, atie, ttie, ntie, utie,
    leade, leadi, plead, parent, current, rental, ferent`),
  createRule('trash', `bin`),
  createRule('baby', `bib`),
  createRule('shirt', `tie`),
  createRule('pet', `lead`),
  createRule('wallet', `rent`),

  // "id", "ac", "pc"
  createLetterRule(`aid, bid, cid, did, hid, kid, lid, mid, oid, pid, rid, sid, tid, uid, vid, wid, ide, idg,
    idi, idl, ido`),
  createRule('card', `id`),
  createLetterRule(`aca, acc, ace, ach, aci, ack, acl, acn, aco, acq, acr, act, acu, acy, aac, iac, lac, mac,
    pac, tac, vac, zac, pco`),
  createRule('snowflake', `ac`),
  createRule('laptop', `pc`),
  createRule('star', `⭐, 🌟`),
];
