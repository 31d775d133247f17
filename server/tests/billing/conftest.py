import pytest


@pytest.fixture
def buy_subscription(store, learner):
    """Make a purchase in the store as `learner`, submit its receipt and return the receipt."""

    async def submit_purchase(with_trial=False):
        receipt = store.create_receipt(with_trial)
        (await learner.submit_receipt(receipt)).raise_for_status()
        return receipt

    return submit_purchase


@pytest.fixture
async def can_open_paid_chapter(content, learner):
    await content.add_question(chapter=2)

    async def check_access():
        return (await learner.get("/chapters/02/questions")).is_success

    return check_access
