"""A plausible price level and some real 법정동 names for each district of the fake ministry."""

from typing import NamedTuple


class DistrictMarket(NamedTuple):
    sale_manwon_per_m2: int
    neighborhoods: tuple[str, ...]


MARKET_BY_DISTRICT_CODE = {
    "41111": DistrictMarket(680, ("정자동", "천천동", "조원동")),
    "41113": DistrictMarket(610, ("권선동", "금곡동", "호매실동")),
    "41115": DistrictMarket(740, ("인계동", "화서동", "매교동")),
    "41117": DistrictMarket(960, ("영통동", "매탄동", "이의동")),
    "41131": DistrictMarket(1320, ("신흥동", "창곡동", "단대동")),
    "41133": DistrictMarket(980, ("금광동", "중앙동", "여수동")),
    "41135": DistrictMarket(1850, ("정자동", "서현동", "야탑동")),
    "41150": DistrictMarket(480, ("민락동", "호원동", "신곡동")),
    "41171": DistrictMarket(780, ("안양동", "석수동", "박달동")),
    "41173": DistrictMarket(1050, ("평촌동", "호계동", "비산동")),
    "41192": DistrictMarket(740, ("중동", "상동", "약대동")),
    "41194": DistrictMarket(660, ("소사본동", "옥길동", "송내동")),
    "41196": DistrictMarket(520, ("여월동", "원종동", "고강동")),
    "41210": DistrictMarket(1180, ("철산동", "하안동", "소하동")),
    "41220": DistrictMarket(400, ("비전동", "고덕동", "동삭동")),
    "41250": DistrictMarket(240, ("지행동", "생연동", "송내동")),
    "41271": DistrictMarket(560, ("사동", "본오동", "성포동")),
    "41273": DistrictMarket(590, ("고잔동", "초지동", "선부동")),
    "41281": DistrictMarket(720, ("행신동", "화정동", "삼송동")),
    "41285": DistrictMarket(640, ("마두동", "백석동", "식사동")),
    "41287": DistrictMarket(550, ("주엽동", "대화동", "탄현동")),
    "41290": DistrictMarket(2400, ("원문동", "별양동", "중앙동")),
    "41310": DistrictMarket(920, ("인창동", "교문동", "갈매동")),
    "41360": DistrictMarket(570, ("다산동", "별내동", "화도읍 창현리")),
    "41370": DistrictMarket(450, ("원동", "금암동", "궐동")),
    "41390": DistrictMarket(540, ("정왕동", "배곧동", "은행동")),
    "41410": DistrictMarket(690, ("산본동", "금정동", "당동")),
    "41430": DistrictMarket(830, ("내손동", "포일동", "오전동")),
    "41450": DistrictMarket(1230, ("망월동", "덕풍동", "감이동")),
    "41461": DistrictMarket(450, ("역북동", "김량장동", "고림동")),
    "41463": DistrictMarket(660, ("구갈동", "동백동", "보정동")),
    "41465": DistrictMarket(1020, ("풍덕천동", "죽전동", "성복동")),
    "41480": DistrictMarket(470, ("동패동", "목동동", "금촌동")),
    "41500": DistrictMarket(350, ("증포동", "송정동", "부발읍 아미리")),
    "41550": DistrictMarket(280, ("공도읍 용두리", "옥산동", "당왕동")),
    "41570": DistrictMarket(540, ("장기동", "풍무동", "구래동")),
    "41591": DistrictMarket(400, ("새솔동", "남양읍 남양리", "향남읍 하길리")),
    "41593": DistrictMarket(430, ("봉담읍 동화리", "봉담읍 상리", "기안동")),
    "41595": DistrictMarket(570, ("병점동", "진안동", "반월동")),
    "41597": DistrictMarket(950, ("청계동", "반송동", "영천동")),
    "41610": DistrictMarket(560, ("태전동", "역동", "쌍령동")),
    "41630": DistrictMarket(370, ("옥정동", "덕계동", "삼숭동")),
    "41650": DistrictMarket(240, ("소흘읍 송우리", "신읍동", "선단동")),
    "41670": DistrictMarket(300, ("교동", "홍문동", "현암동")),
    "41800": DistrictMarket(200, ("전곡읍 전곡리", "연천읍 옥산리")),
    "41820": DistrictMarket(290, ("가평읍 읍내리", "청평면 청평리")),
    "41830": DistrictMarket(410, ("양평읍 양근리", "용문면 다문리")),
}
