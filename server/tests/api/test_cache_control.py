async def test_learner_data_is_not_cacheable(learner):
    response = await learner.get("/settings")

    assert response.status_code == 200
    assert response.headers["cache-control"] == "no-store"
