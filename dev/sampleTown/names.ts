export type Name = [english: string, korean: string];

const pairs = (list: string): Name[] =>
  list.split(/,\s*/).map(pair => pair.split('=') as Name);

const STEMS = pairs(`Maple=단풍, Ginkgo=은행나무, Magpie=까치, Potter=도공,
  Lantern=등불, Cherry=벚꽃, Weaver=베틀, Pine=솔, Swallow=제비, Chestnut=밤나무,
  Bell=종, Peony=모란, Barley=보리, Crane=두루미, Plum=매화, Well=우물,
  Bamboo=대숲, Moon=달빛, Azalea=진달래, Mill=방앗간, Elm=느릅, Lark=종달새,
  Persimmon=감나무, Paper=한지, Birch=자작, Dawn=새벽, Camellia=동백, Reed=갈대,
  Silk=비단, Walnut=호두, Star=별빛, Iris=붓꽃, Pebble=조약돌, Magnolia=목련,
  Forge=대장간, Apricot=살구, Cloud=구름, Juniper=향나무, Kite=방패연, Fern=고사리,
  Sparrow=참새`);
const ENDINGS = pairs('Street=로, Lane=길, Row=골목, Way=샛길, Road=거리');
const QUALIFIERS = pairs('=, Upper =윗, Lower =아랫, Old =옛, New =새');

/** A different name for each number, until the names run out. */
export function streetName(serial: number): Name | undefined {
  const qualifier = QUALIFIERS.at(serial / (STEMS.length * ENDINGS.length));
  const stem = STEMS[serial % STEMS.length];
  const ending = ENDINGS[serial % ENDINGS.length];
  return (
    qualifier && [
      `${qualifier[0]}${stem[0]} ${ending[0]}`,
      qualifier[1] + stem[1] + ending[1],
    ]
  );
}
