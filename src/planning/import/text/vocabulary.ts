import type { Issuer, Role } from './tokens';

// Every term is folded (lower case, no accents). The languages are English, German, French,
// Spanish, Italian, Portuguese and Dutch.

/** Joins comma-separated regular expressions into one non-capturing group. */
function joinAlternatives(terms: string): string {
  return `(?:${terms.trim().split(/,\s+/).join('|')})`;
}

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

function indexWords(rows: string[], firstNumber: number): Map<string, number> {
  return new Map(
    rows.flatMap((row, index) => row.split(' ').map((word) => [word, firstNumber + index])),
  );
}

export const MONTH_NUMBERS = indexWords(
  [
    'january jan januar janner janvier janv enero ene gennaio gen janeiro januari',
    'february feb februar fevrier fevr fev febrero febbraio fevereiro februari',
    'march mar marz maerz mrz mars marzo marco maart mrt',
    'april apr avril avr abril abr aprile',
    'may mai mayo maggio mag maio mei',
    'june jun juni juin junio giugno giu junho',
    'july jul juli juillet juil julio luglio lug julho',
    'august aug aout agosto ago augustus',
    'september sep sept septembre septiembre settembre set setembro',
    'october oct oktober okt octobre octubre ottobre ott outubro',
    'november nov novembre noviembre novembro',
    'december dec dezember dez decembre diciembre dic dicembre dezembro',
  ],
  1,
);

export const WEEKDAY_NUMBERS = indexWords(
  [
    'sunday sun sonntag dimanche dim domingo dom domenica zondag',
    'monday mon montag lundi lun lunes lunedi maandag',
    'tuesday tue tues dienstag mardi martes martedi dinsdag',
    'wednesday wed mittwoch mercredi miercoles mie mercoledi woensdag',
    'thursday thu thur thurs donnerstag jeudi jeu jueves jue giovedi gio donderdag',
    'friday fri freitag vendredi ven viernes venerdi vrijdag',
    'saturday sat samstag samedi sabado sab sabato zaterdag',
  ],
  0,
);

/** In order of precedence: "booking date" must match before a shorter label could. */
export const ROLE_LABELS: [Role, string][] = [
  [
    'issued',
    joinAlternatives(`issued?, (?:booking|order|purchase|reservation|invoice|confirmation|ticket(?:ing)?) date,
      date of (?:booking|purchase), (?:booked|purchased|printed|created|paid|ticketed|generated|sent) on,
      (?:last )?updated(?: on|(?=:)),
      (?:buchungs|ausstellungs|rechnungs)datum, gebucht am, date d'emission, date de reservation,
      fecha de (?:emision|reserva|compra), data di (?:emissione|prenotazione), boekingsdatum`),
  ],
  [
    'unrelated',
    joinAlternatives(`clos(?:es?|ed|ing|ure), opens, deadline, bag(?:gage)? drop, drop[- ]off,
      (?:be|arrive) at the (?:airport|gate), cancel[a-z]*, refund[a-z]*, valid, nv[ab], expir[a-z]+,
      birth, dob, payment, charged, previous(?:ly)?, original(?:ly)?, old(?= (?:dep|arr|time|date)),
      (?:before|prior to) (?:the |your )?(?:scheduled )?(?:departure|arrival),
      was, instead of, pick[- ]?up, breakfast (?:is|from), reception, storn[a-z]+, gultig, schliest,
      schliesst, [a-z]*schluss, geburtsdatum, annul[a-z]+, limite, fermeture, cierre, cierra,
      chiusura, chiude, sluit`),
  ],
  [
    'duration',
    joinAlternatives(`duration, (?:flight|flying|travel|journey|total|connection|transfer) time,
      layover, stopover, (?:flug|reise)?dauer, (?:flug|reise|umsteige)zeit, duree, escale, duracion,
      durata, duracao, reistijd`),
  ],
  [
    'boarding',
    joinAlternatives(`board(?:ing|s)(?! (?:pass|card|group|zone)), boardingzeit, einstieg,
      einsteige(?:n|zeit), (?<!carte d')embarquement, (?<!(?:tarjeta|cartao) de )embarque,
      (?<!carta d')imbarco, instappen`),
  ],
  ['checkIn', joinAlternatives(`check(?:ing)?[- ]?in, anreise(?:datum|tag)?, inchecken`)],
  ['checkOut', joinAlternatives(`check(?:ing)?[- ]?out, abreise(?:datum|tag)?, uitchecken`)],
  ['stay', joinAlternatives(`stay, aufenthalt, sejour, estancia, soggiorno, estadia, verblijf`)],
  [
    'departure',
    joinAlternatives(`depart(?:s|ure|ing)?, dep, leav(?:es?|ing), take[- ]?off, std,
      abflug(?:zeit|datum|ort)?, salida, partenza, partida, vertrek`),
  ],
  [
    'arrival',
    joinAlternatives(`arriv(?:es?|al|ing|ee|o), arr, land(?:s|ing), sta,
      ankunft(?:szeit|sdatum|sort)?, llegada, chegada, aankomst`),
  ],
];

export const FLIGHT_LABEL = joinAlternatives(
  `flights?, flt, (?:hin|ruck)?flug(?:nummer|nr)?, vol, vuelo, volo, voo, vlucht(?:nummer)?`,
);
export const AVIATION_WORD = joinAlternatives(`${FLIGHT_LABEL}, air(?:ports?|lines?|ways)`);
export const GROUND_TRAVEL_WORD =
  joinAlternatives(`trains?, rail(?:ways?)?, platform, station, wagon,
  bus, ferry, zug, bahn[a-z]*, hbf, gleis, fahr(?:plan|karte), gare, tren, treno, trein, comboio`);
export const NUMBER_WORD = joinAlternatives(`number, num, no, nr, n°, nummer, numero, code, id, #`);
export const OPERATOR_LABEL = joinAlternatives(
  `operated, codeshare, sold as, durchgefuhrt, opere, operado, operato, uitgevoerd`,
);
export const ORIGIN_WORD = joinAlternatives(`from, origin, von, ab, desde, origen, origem`);
export const DESTINATION_WORD = joinAlternatives(`to, destination, nach, vers, naar, destino`);
export const OUTBOUND_WORD = joinAlternatives(
  `outbound, outward, going out, depart(?:ure|ing)?, hinflug, aller, ida, andata`,
);
export const RETURN_WORD = joinAlternatives(
  `inbound, coming back, return(?:ing)?, r[uü]ckflug, retour, vuelta, ritorno`,
);

export const TIME_WORD = joinAlternatives(`times?, (?:uhr)?zeit, heure, hora, orario, tijd`);
export const DEADLINE_WORD = joinAlternatives(
  `by, before, until, till, later than, bis, spatestens, avant, uiterlijk`,
);
export const CANCELLED_PHRASE = joinAlternatives(
  `(?:been|is|was|status:) +cancell?ed, annulliert, a ete annule`,
);

export const CHANGE_VERB = joinAlternatives(
  `rescheduled, changed, moved, delayed, retimed, revised`,
);
export const SUPERSEDED_WORD = joinAlternatives(
  `previous, original, old, cancell?ed, bisheriger?, ursprunglicher?, alter?, ancien`,
);
export const CURRENT_WORD = joinAlternatives(
  `new, updated, revised, current, replacement, neuer?, nouve(?:au|l)`,
);
export const SCHEDULE_WORD = joinAlternatives(
  `${FLIGHT_LABEL}, itinerary, schedule, times?, details, information, flugzeiten, itineraire`,
);

/** Introduces a reference only when the code that follows cannot be anything else. */
export const REFERENCE_WORD = joinAlternatives(
  `booking, reservation, conf(?:irmation)?, ref(?:erence)?`,
);
export const REFERENCE_LABEL = joinAlternatives(`
  (?:booking|reservation|confirmation)(?: confirmation)? ?(?:reference|ref|${NUMBER_WORD}),
  ${REFERENCE_WORD}(?= ?[:#]), (?:airline|your) (?:reference|confirmation),
  (?:record )?locator, pnr, (?:buchungs|reservierungs|bestatigungs)-?(?:code|nummer|nr|referenz),
  (?:reference|numero|code) de (?:la |votre )?(?:reservation|confirmation), localizador,
  (?:codigo|numero) d[ae] (?:reserva|confirmacion), (?:codice|numero) (?:di )?prenotazione,
  (?:boekings|reserverings|boknings|bestillings|booking)(?:code|nummer|referens|referanse),
  予約番号, 確認番号, 预订编?号, 訂位代號, 예약 ?번호`);
export const ISSUER_WORDS: [Issuer, string][] = [
  ['airline', joinAlternatives(`airline, flight, carrier, check-in`)],
  ['hotel', joinAlternatives(`hotel, property, room`)],
  ['agency', joinAlternatives(`agency, agent, gds, amadeus, sabre, galileo`)],
  ['other', joinAlternatives(`car, rental, hire, parking, transfer, insurance, payment, lounge`)],
];

export const LODGING_WORD = joinAlternatives(`hotel, hostel, motel, inn, resort, suites, lodge,
  apartments?, aparthotel, guest ?house, b&b, ryokan, riad, pension, gasthof, ferienwohnung, auberge,
  hostal, albergo, pousada`);
/** These name a hotel only above an address, because they also name its loyalty programme. */
export const HOTEL_BRAND = joinAlternatives(`aloft, best western, citizenm, courtyard, crowne plaza,
  doubletree, fairmont, four seasons, hilton, hyatt, ibis, intercontinental, kempinski, marriott,
  melia, mercure, moxy, novotel, oberoi, pullman, radisson, ramada, ritz, scandic, shangri-la,
  sheraton, sofitel, taj, travelodge, westin, wyndham`);
export const RENTAL_DESCRIPTION = joinAlternatives(
  `entire [a-z/ ]+, (?:private |shared )?room(?: in [a-z ]+)?`,
);
export const NIGHT_WORD = joinAlternatives(
  `nights?, nacht(?:en?)?, ubernachtung(?:en)?, nuits?, noches?, nott[ei], noites?`,
);
export const STAY_WORD = joinAlternatives(
  `${NIGHT_WORD}, rooms?, guests?, [a-z]*zimmer[a-z]*, chambres?, habitacion, kamer`,
);
export const PROPERTY_LABEL = joinAlternatives(`(?:hotel|property|accommodation)(?: ?name)?, hostel,
  house, lodging, unterkunft, hebergement, etablissement, alojamiento, struttura, accommodatie`);
export const PROPERTY_PHRASE = joinAlternatives(`
  (?:stay|staying|booking|reservation|room)(?: is)?(?: confirmed)? at, hotel (?:reservation|booking):,
  (?:aufenthalt|buchung|reservierung) (?:im|in der unterkunft)`);
export const ADDRESS_LABEL = joinAlternatives(
  `address, location, adresse, anschrift, direccion, indirizzo, morada, endereco, adres`,
);
export const PERSON_LABEL =
  joinAlternatives(`(?:first|last|guest|your) name, name(?= ?:), guest(?= ?:),
  billing, bill to, booked by, customer, travell?er, passenger, dear, (?:vor|nach)name, rechnung[a-z]*`);

export const MAIL_DATE_HEADER = joinAlternatives(
  `date, sent, datum, gesendet, envoye, fecha, enviado(?: el)?, data, inviato, verzonden`,
);
export const MAIL_SUBJECT_HEADER = joinAlternatives(
  `subject, betreff, objet, asunto, oggetto, assunto, onderwerp`,
);
export const REPLY_VERB = joinAlternatives(
  `wrote, schrieb, a ecrit, escribio, ha scritto, schreef`,
);

/** Airline designators that are more often a word, a unit or a booking status. */
export const WORDS_LIKE_AIRLINES = createWordSet(`
  ad al am an as at be by co da de di do du el en et go he hk id if il im in is it kg km la le me mr
  ms my no nr of oh ok on or pc pm po so to um up us we zu`);

/** Airport codes that are more often a word, a currency or an abbreviation. */
export const WORDS_LIKE_AIRPORT_CODES = createWordSet(`
  add adt age ago air all and any app apr are aud aug aus bag bis box bus but cad can car cet chd
  chf con das day dec del dem den der des die dob doe due end est eur fax feb fee few fly for fri fur
  gbp get gmt has her his hrs inc inf ist its jan jul jun kgs las lbs leg les los low ltd man mar max
  may min mit mon mrs net new non nov not now oct off old one our out own par pax pay pcs pdf per pin
  pnr por pst ref row san sat sea see sep set sum sun tax tba tel the thu tue two una und usa usd use
  utc van vat via vip vol vom von was way web wed who yes you zip`);

/** Time zones that are also airport codes. IST, which is as often Istanbul, has its own rule. */
export const TIME_ZONE_ABBREVIATIONS = createWordSet(`
  adt ast brt bst cat cdt cet cst eat edt eet est gmt gst hkt hst ict jst kst mdt msk mst myt pdt pkt
  pst sgt utc wat wet wib`);

/** Names in the airport table that are more often a word or part of a person's name. */
export const WORDS_LIKE_AIRPORT_NAMES = createWordSet(`
  airport capital central city county east field international island main metropolitan municipal
  national north regional south west base beach bay eagle hope liberty mobile page price progress
  union university wales orange young`);

/** Words that can follow any airport's name. */
export const AIRPORT_WORDS = createWordSet(`
  airport apt arpt international intl int flughafen aeroport aeropuerto aeroporto luchthaven`);

/** Words that can follow a label such as "booking reference" and have the length of a reference. */
export const WORDS_LIKE_REFERENCES = createWordSet(`
  above below number please status flight ticket ready handy during online before details pending
  thank thanks hotel email lautet nummer numero confirmed cancelled canceled available required
  unknown passenger passengers traveller traveler itinerary outbound departure summary economy`);
