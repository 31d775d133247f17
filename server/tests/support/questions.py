from santaku.content.question_input import parse_question
from santaku.content.storage import load_snapshot

QUESTION_VALUES = {
    "kind": "topic",
    "section_id": "01-1",
    "sentence": "He ___ in Osaka.",
    "choices": ["live", "lives", "living"],
    "correct_index": 1,
    "translation_ja": "彼は大阪に住んでいる。",
    "explanation": "状態は**現在形**で表す。",
    "grammar_point": "現在形",
}
DAILY_VALUES = {"kind": "daily", "section_id": None, "source": "オリジナル"}


def build_question(**values):
    return parse_question(QUESTION_VALUES | values)


async def load_questions(engine):
    async with engine.connect() as connection:
        return (await load_snapshot(connection)).questions
