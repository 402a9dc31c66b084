// Common names in the Philippines, model-written. Those that are also everyday words or lenders (May, Maya, Tala) are left out.
const GIVEN = `
  aileen aiza albert alex allan alvin ana andrea angel angela angelica angelo anna anne anthony antonio arlene arnel arnold bea ben benjie bryan camille
  carla carlo carlos carmen catherine cecilia cherry chris christian christine cristina daniel danilo david dennis diana divina edgar edna eduardo edwin
  elena elizabeth elmer emma eric erlinda ernesto evelyn ferdinand francis gemma gerald gina gloria grace imelda irene jake james jane janet janice jason
  jasmine jay jayson jeffrey jen jennifer jenny jerome jessa jessica jhon jimmy jm joan joanna jocelyn joel joey john jojo jomar jonathan jose joseph
  josephine joshua joy joyce jp juan juana julie jun karen kath kevin kim kristine leo liza lorna lourdes luis luz manuel marco maria maricel marie
  marilyn mario marites marivic mark marlon marvin mary melvin michael michelle miguel mike myrna nena nestor nicole noel norma paolo patricia patrick
  paul pedro rachel ramon randy raymond rey reynaldo richard ricky rico robert roberto rodel rodrigo roel rogelio rolando romeo rommel ronald ronnie
  rosa rose rowena ruby ryan sarah sheila susan teresa teresita tess tony victor vincent`
const FAMILY = `
  aguilar alvarez aquino bautista castillo castro cruz deguzman delacruz delarosa deleon delosreyes delossantos delrosario diaz dizon domingo fernandez
  flores francisco garcia gomez gonzales gutierrez hernandez lim lopez manalo martinez mendoza mercado morales navarro pascual perez ramirez ramos reyes
  rivera rodriguez salazar sanchez santiago santos soriano tan tolentino torres valdez villanueva`

const oneOf = names => `(?:${names.trim().split(/\s+/).join('|')})`
const PERSON_NAME = new RegExp(`^(?:${oneOf(GIVEN)}{1,2}${oneOf(FAMILY)}?|[a-z]?${oneOf(FAMILY)})$`)

/** Whether lower-case letters spell a person's name and nothing else: juan, maryjane, juandelacruz, jsantos. */
export const isPersonName = letters => PERSON_NAME.test(letters)
